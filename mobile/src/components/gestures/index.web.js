import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { lazyPart } from '../../services/lazyPart';

// Sheets open without the libraries, and slide once they are here.
const useGestures = lazyPart(() => import('./gestures'));

export const GestureRoot = View;

function StillPanel({ style, handleComponent: Handle, backgroundComponent: Ground, children }) {
  return (
    <View style={[style, styles.low]}>
      <View>
        <Ground style={StyleSheet.absoluteFill} />
        <Handle />
        {children}
      </View>
    </View>
  );
}

export function SlidingPanel(props) {
  const { part } = useGestures();
  // An open panel stays as it is, or what was typed in it would go.
  const [Panel] = useState(() => part?.SlidingPanel ?? StillPanel);
  return <Panel {...props} />;
}

const styles = StyleSheet.create({
  low: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
