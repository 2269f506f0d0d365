import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import { mapbox } from '../../services/mapbox';
import { sizes, useTheme } from '../../theme';

const OPENING_ZOOM = 11;
// Any closer, and a blurred pin would seem to point at one house.
const CLOSEST_ZOOM = 14;

const featureOf = ({ id, lat, lng, riders, pin }) => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [lng, lat] },
  properties: { id, riders, initial: pin ? [...pin.displayName][0] : '1' },
});

const RIDERS = ['get', 'riders'];
const LABEL = ['case', ['>', RIDERS, 1], ['to-string', RIDERS], ['get', 'initial']];
const SUMMED = { riders: [['+', ['accumulated'], RIDERS], RIDERS] };

/** The markers on Mapbox's tiles. Only for builds in which `mapbox` has loaded. */
export function TileMap({ origin, markers, onPick, onFail }) {
  const { Camera, CircleLayer, MapView, ShapeSource, StyleURL, SymbolLayer } = mapbox;
  const { colors, dark } = useTheme();
  const source = useRef(null);
  const hasStyle = useRef(false);

  async function handlePress({ features: [pressed] }) {
    const count = pressed.properties.point_count;
    const { features } = count
      ? await source.current.getClusterLeaves(pressed, count, 0)
      : { features: [pressed] };
    const ids = new Set(features.map(({ properties }) => properties.id));
    onPick(markers.filter(({ id }) => ids.has(id)));
  }

  return (
    <MapView
      style={styles.map}
      styleURL={dark ? StyleURL.Dark : StyleURL.Outdoors}
      scaleBarEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      requestDisallowInterceptTouchEvent
      onDidFinishLoadingStyle={() => (hasStyle.current = true)}
      // A single tile that fails is reported too, and Mapbox tries that one again by itself.
      onMapLoadingError={() => hasStyle.current || onFail()}
    >
      <Camera
        defaultSettings={{ centerCoordinate: [origin.lng, origin.lat], zoomLevel: OPENING_ZOOM }}
        centerCoordinate={[origin.lng, origin.lat]}
        maxZoomLevel={CLOSEST_ZOOM}
        animationMode="none"
      />
      <ShapeSource
        id="riders"
        ref={source}
        shape={{ type: 'FeatureCollection', features: markers.map(featureOf) }}
        clusterProperties={SUMMED}
        cluster
        clusterRadius={sizes.target}
        clusterMaxZoomLevel={CLOSEST_ZOOM}
        onPress={handlePress}
      >
        <CircleLayer
          id="rider-discs"
          style={{
            circleRadius: 16,
            circleColor: colors.action,
            circleStrokeWidth: 2,
            circleStrokeColor: colors.onAction,
          }}
        />
        <SymbolLayer
          id="rider-labels"
          style={{
            textField: LABEL,
            textSize: 14,
            textColor: colors.onAction,
            textAllowOverlap: true,
          }}
        />
      </ShapeSource>
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
