import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { mapbox } from '../../services/mapbox';
import { PinPlot } from './PinPlot';
import { TileMap } from './TileMap';

/** Mapbox where it can draw, and otherwise the plain plot. `onPick` gets the pins at one spot. */
export function RiderMap(props) {
  const [tilesFailed, setTilesFailed] = useState(false);
  return (
    <View role="group" aria-label={`Map around ${props.origin.name}`} style={styles.frame}>
      {mapbox && !tilesFailed ? (
        <TileMap {...props} onFail={() => setTilesFailed(true)} />
      ) : (
        <PinPlot {...props} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 304 },
});
