import { useState } from 'react';
import { View } from 'react-native';

import { Card, PagedList, Section, Sheet } from '../../components';
import { PinRow } from '../../components/map/PinRow';
import { RiderMap } from '../../components/map/RiderMap';
import { space, useGutter } from '../../theme';
import { VisibilityControl } from './VisibilityControl';

/** The map and my place on it. A pressed pin lists everyone who is there. */
export function MapPanel({ map, safety }) {
  const gutter = useGutter();
  const [pickedIds, setPickedIds] = useState(new Set());
  const { items: pins, origin } = map;
  const picked = pins.filter(({ id }) => pickedIds.has(id));

  return (
    <>
      <Card variant="bare">
        <RiderMap
          origin={origin}
          pins={pins}
          onPick={(atSpot) => setPickedIds(new Set(atSpot.map(({ id }) => id)))}
        />
        <View style={{ padding: space.lg }}>
          <VisibilityControl />
        </View>
      </Card>
      <Section title={`Nearest to ${origin.name}`} />
      <Sheet
        fill
        open={picked.length > 0}
        title="At this pin"
        onClose={() => setPickedIds(new Set())}
      >
        <PagedList
          query={{ data: picked }}
          renderItem={(pin) => <PinRow pin={pin} origin={origin} safety={safety} />}
          gutter={gutter}
        />
      </Sheet>
    </>
  );
}
