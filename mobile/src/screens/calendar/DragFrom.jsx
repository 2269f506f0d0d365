import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

// Android's scroll view takes a vertical drag at 8, so a brush has to claim it sooner.
const BRUSH_CLAIMS_AT = 6;

/** The drag that starts on one day. `onMove` gets a point measured from that day's corner. */
export function DragFrom({ date, editor, brushing, slack, onMove, children }) {
  const sideways = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-slack, slack])
    .onBegin(() => editor.touch(date))
    .onStart(() => onMove({ x: 1, y: 1 }))
    .onUpdate(onMove)
    .onEnd((_, completed) => editor.endDrag(completed));
  const gesture = brushing
    ? sideways.activeOffsetY([-BRUSH_CLAIMS_AT, BRUSH_CLAIMS_AT])
    : sideways.failOffsetY([-slack, slack]);

  // A gesture keeps thresholds that it no longer names, so each mode gets its own.
  return (
    <GestureDetector key={brushing} gesture={gesture} touchAction={brushing ? 'none' : 'pan-y'}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
