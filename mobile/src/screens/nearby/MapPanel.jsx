import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Card, PagedList, Section, Sheet } from '../../components';
import { PinRow } from '../../components/map/PinRow';
import { RiderMap } from '../../components/map/RiderMap';
import { space, useGutter } from '../../theme';
import { counted } from '../../utils/words';
import { VisibilityControl } from './VisibilityControl';

/** The map and my place on it. A pin opens its rider, or lists those who share it. */
export function MapPanel({ map, safety }) {
  const gutter = useGutter();
  const [pickedIds, setPickedIds] = useState(new Set());
  const { items: pins, origin } = map;
  const picked = pins.filter(({ id }) => pickedIds.has(id));

  function handlePick(atSpot) {
    if (atSpot.length === 1) router.push(`/riders/${atSpot[0].id}`);
    else setPickedIds(new Set(atSpot.map(({ id }) => id)));
  }

  return (
    <>
      <Card variant="bare">
        <RiderMap origin={origin} pins={pins} onPick={handlePick} />
        <View style={{ padding: space.lg }}>
          <VisibilityControl />
        </View>
      </Card>
      <Section title={`Nearest to ${origin.name}`} />
      <Sheet
        fill
        open={picked.length > 0}
        title={`${counted(picked.length, 'rider')} at this pin`}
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
