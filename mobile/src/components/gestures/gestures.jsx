import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

// All that a browser needs the gesture and animation libraries for. It fetches this file last, and anything
// of the app's own that it imported would be loaded first of all.

const SLIDE = { duration: 220 };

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
