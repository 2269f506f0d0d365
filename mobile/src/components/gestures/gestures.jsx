import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

// All that needs the gesture and animation libraries. A browser fetches this file last, and anything
// of the app's own that it imported would be loaded first of all.

const SLIDE = { duration: 220 };
// How far a finger may slide before it is dragging.
const SLACK = 14;
// Android's scroll view takes a vertical drag at 8, so a brush has to claim it sooner.
const BRUSH_CLAIMS_AT = 6;

export function SlidingPanel({ style, children, ...sheet }) {
  return (
    <GestureHandlerRootView pointerEvents="box-none" style={style}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        enableContentPanningGesture={false}
        animationConfigs={SLIDE}
        {...sheet}
      >
        <BottomSheetView>{children}</BottomSheetView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

/** The drag that starts on one day. `onMove` gets a point measured from that day's corner. */
export function DragFrom({ date, editor, brushing, onMove, children }) {
  const sideways = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-SLACK, SLACK])
    .onBegin(() => editor.touch(date))
    .onStart(() => onMove({ x: 1, y: 1 }))
    .onUpdate(onMove)
    .onEnd((_, completed) => editor.endDrag(completed));
  const gesture = brushing
    ? sideways.activeOffsetY([-BRUSH_CLAIMS_AT, BRUSH_CLAIMS_AT])
    : sideways.failOffsetY([-SLACK, SLACK]);

  // A gesture keeps thresholds that it no longer names, so each mode gets its own.
  return (
    <GestureDetector key={brushing} gesture={gesture} touchAction={brushing ? 'none' : 'pan-y'}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
