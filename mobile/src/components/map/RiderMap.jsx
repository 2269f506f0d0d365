import { SECOND } from '@ski-buddy/rules';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { mapbox } from '../../services/mapbox';
import { PinPlot } from './PinPlot';
import { TileMap } from './TileMap';

const TRY_TILES_AFTER = 30 * SECOND;

/** Mapbox where it can draw, and otherwise the plain plot. `onPick` gets the markers at one spot. */
export function RiderMap(props) {
  const [tilesFailed, setTilesFailed] = useState(false);

  useEffect(() => {
    if (!tilesFailed) return;
    const timer = setTimeout(setTilesFailed, TRY_TILES_AFTER, false);
    return () => clearTimeout(timer);
  }, [tilesFailed]);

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
