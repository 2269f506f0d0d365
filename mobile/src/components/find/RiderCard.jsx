import { sharedSlot, slotAt, WINDOW_DAYS } from '@ski-buddy/rules';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Avatar, Card, Column, Row, Tappable, Words } from '..';
import { ABILITY_LABELS, SLOT_LABELS, SPORT_LABELS } from '../../config/labels';
import { corners, sizes, space, useLargeText, useNarrow } from '../../theme';
import { counted, dotted } from '../../utils/words';
import { MiniFortnight } from '../calendar/MiniFortnight';
import { NextStep } from '../requests/NextStep';
import { SafetyButton } from '../safety/SafetyButton';

const STANDINGS = { asked: 'Asked', waiting: 'Waiting for you', chatting: 'Chatting' };

function tilesOf(theirs, mine) {
  return Array.from({ length: WINDOW_DAYS }, (_, index) => {
    const slot = slotAt(theirs, index);
    return { slot, tone: 'theirs', over: sharedSlot(slot, slotAt(mine, index)) };
  });
}

function Facts({ rider, myFortnight }) {
  const { slot, visiting, resortName, fortnight, matchingSlots, standing } = rider;
  const status = dotted(
    SLOT_LABELS[slot],
    resortName,
    visiting && 'Visiting',
    standing.closed ? 'Not taking requests' : STANDINGS[standing.state],
  );
  return (
    <Column style={{ flexShrink: 1 }}>
      <Row wrap gap="xs">
        <Words variant="subheading">
          {rider.displayName}, {rider.age}
        </Words>
        {rider.pro && (
          <Words variant="caption" color="proInk">
            Pro
          </Words>
        )}
      </Row>
      <Words variant="small" color="inkSoft">
        {dotted(SPORT_LABELS[rider.sport], ABILITY_LABELS[rider.ability])}
      </Words>
      {status ? (
        <Words variant="caption" color="brandInk">
          {status}
        </Words>
      ) : null}
      {fortnight > 0 && (
        <View
          role="img"
          aria-label={`${counted(matchingSlots, 'half-day')} shared`}
          style={{ marginTop: 3 }}
        >
          <MiniFortnight tiles={tilesOf(fortnight, myFortnight)} />
        </View>
      )}
    </Column>
  );
}

/** A rider in Find, as one row. `myFortnight` starts on the same day as theirs. */
export function RiderCard({ rider, ride: searched, myFortnight, steps, safety }) {
  const ride = { ...searched, resortId: rider.resortId };
  const handleOpen = () =>
    router.push({ pathname: '/riders/[id]', params: { id: rider.id, ...ride } });
  const largeText = useLargeText();
  // A narrow phone has no room beside the facts, and Accept needs the width to show its ride.
  const stepIsBelow = useNarrow() || largeText || Boolean(rider.standing.ride);
  const step = (
    <NextStep compact bare rider={rider} ride={ride} steps={steps} style={styles.step} />
  );
  return (
    <Card role="group" aria-label={rider.displayName} style={styles.card}>
      <Row gap="xs" style={styles.top}>
        <Tappable onPress={handleOpen} style={[styles.identity, largeText && styles.stacked]}>
          <Avatar photo={rider.photos[0]} size={56} />
          <Facts rider={rider} myFortnight={myFortnight} />
        </Tappable>
        <Column style={largeText ? styles.corner : styles.controls}>
          <SafetyButton rider={rider} safety={safety} variant="plain" style={styles.shield} />
          {!stepIsBelow && step}
        </Column>
      </Row>
      {stepIsBelow && step}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.sm,
    paddingTop: space.xs,
    gap: space.sm,
    marginHorizontal: -space.sm,
    borderRadius: corners.lg,
  },
  top: { alignItems: 'stretch' },
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  stacked: { flexDirection: 'column', alignItems: 'stretch', paddingTop: space.xs },
  controls: { alignItems: 'flex-end', justifyContent: 'space-between' },
  corner: { position: 'absolute', right: 0 },
  shield: { height: sizes.target },
  step: { paddingHorizontal: space.sm },
});
