import { sharedSlot, slotAt, WINDOW_DAYS } from '@ski-buddy/rules';
import { View } from 'react-native';

import { Badge, Card, Column, RiderIdentity, Row, SlotMark, Words } from '..';
import { createStyles } from '../../theme';
import { counted } from '../../utils/words';
import { MiniFortnight } from '../calendar/MiniFortnight';
import { NextStep } from '../requests/NextStep';
import { SafetyButton } from '../safety/SafetyButton';

const STANDINGS = {
  asked: { label: 'Asked', icon: 'clock-outline', tone: 'caution' },
  waiting: { label: 'Waiting for you', icon: 'inbox-outline', tone: 'warm' },
  chatting: { label: 'Chatting', icon: 'chat-outline', tone: 'good' },
};

function tilesOf(theirs, mine) {
  return Array.from({ length: WINDOW_DAYS }, (_, index) => {
    const slot = slotAt(theirs, index);
    return { slot, tone: 'theirs', over: sharedSlot(slot, slotAt(mine, index)) };
  });
}

/** A rider who is free on the day of `ride`. `myFortnight` starts on the same day as theirs. */
export function RiderCard({ rider, ride, myFortnight, steps, safety, onOpen }) {
  const styles = useStyles();
  const { slot, visiting, fortnight, matchingSlots, standing } = rider;
  return (
    <Card variant="snug" role="group" aria-label={rider.displayName}>
      <RiderIdentity
        rider={rider}
        size={72}
        onPress={onOpen}
        end={<SafetyButton rider={rider} safety={safety} variant="plain" style={styles.shield} />}
      >
        <Row wrap style={styles.marks}>
          <SlotMark slot={slot} tone="theirs" />
          {visiting && <Badge label="Visiting" icon="bag-suitcase-outline" />}
          {STANDINGS[standing.state] && <Badge {...STANDINGS[standing.state]} />}
        </Row>
      </RiderIdentity>
      <View style={styles.rule} />
      <Row spread wrap>
        <Column gap="xs">
          <MiniFortnight tiles={tilesOf(fortnight, myFortnight)} />
          <Words
            variant={matchingSlots ? 'caption' : 'small'}
            color={matchingSlots ? 'actionInk' : 'inkSoft'}
          >
            {matchingSlots ? `${counted(matchingSlots, 'half-day')} shared` : 'No half-days shared'}
          </Words>
        </Column>
        <NextStep compact rider={rider} ride={ride} steps={steps} style={styles.step} />
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors, space }) => ({
  shield: { marginRight: -space.sm },
  marks: { marginTop: 2, rowGap: space.xs },
  rule: { height: 1, backgroundColor: colors.hairline },
  step: { marginLeft: 'auto', paddingHorizontal: 9, gap: space.xs },
}));
