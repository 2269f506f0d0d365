import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Card, PagedList, Section, Sheet } from '../../components';
import { PinRow } from '../../components/map/PinRow';
import { ridersAt } from '../../components/map/plotLayout';
import { RiderMap } from '../../components/map/RiderMap';
import { space, useGutter } from '../../theme';
import { counted } from '../../utils/words';
import { useRidersAt } from './useMap';
import { VisibilityControl } from './VisibilityControl';

/** The map and my place on it. A pin opens its rider, or lists those who share it. */
export function MapPanel({ map, safety }) {
  const gutter = useGutter();
  const [pickedIds, setPickedIds] = useState(new Set());
  const { markers, origin } = map;
  const picked = markers.filter(({ id }) => pickedIds.has(id));
  const pickedRiders = useRidersAt(picked, origin);

  function handlePick(atSpot) {
    const [{ pin }] = atSpot;
    if (pin && ridersAt(atSpot) === 1) router.push(`/riders/${pin.id}`);
    else setPickedIds(new Set(atSpot.map(({ id }) => id)));
  }

  return (
    <>
      <Card variant="bare">
        <RiderMap origin={origin} markers={markers} onPick={handlePick} />
        <View style={{ padding: space.lg }}>
          <VisibilityControl />
        </View>
      </Card>
      <Section title={`Nearest to ${origin.name}`} />
      <Sheet
        fill
        open={picked.length > 0}
        title={`${counted(ridersAt(picked), 'rider')} at this pin`}
        onClose={() => setPickedIds(new Set())}
      >
        <PagedList
          query={pickedRiders}
          renderItem={(pin) => <PinRow pin={pin} origin={origin} safety={safety} />}
          gutter={gutter}
        />
      </Sheet>
    </>
  );
}
