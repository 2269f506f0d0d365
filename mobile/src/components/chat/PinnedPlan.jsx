import { View } from 'react-native';

import { Button, Column, HalfDayTile, Icon, Row, Tappable, Words } from '..';
import { createStyles, tones, useGutter, useLargeText } from '../../theme';
import { dotted } from '../../utils/words';
import { whenIs } from '../requests/rideWords';
import { dropoutWarning, planStatus } from './planWords';

function Status({ icon, tone, label }) {
  const { ink } = tones[tone];
  return (
    <Row gap="xs">
      <Icon name={icon} size={14} color={ink} />
      <Words variant="caption" color={ink}>
        {label}
      </Words>
    </Row>
  );
}

function Summary({ chat, today, brief }) {
  const { plan } = chat;
  const warning = dropoutWarning(chat);
  return (
    <>
      {!brief && <HalfDayTile slot={plan.slot} size="small" />}
      <Column grow>
        <Words variant="label">{whenIs(plan, today)}</Words>
        {!brief && (
          <Words variant="small" color="inkSoft" numberOfLines={1}>
            {dotted(plan.meetPoint, plan.resort.name)}
          </Words>
        )}
        <Status {...planStatus(chat)} />
        {warning && <Status icon="alert" tone="alarm" label={warning} />}
      </Column>
    </>
  );
}

function Invitation({ again, brief }) {
  return (
    <>
      <Icon name={again ? 'repeat' : 'calendar-plus'} size={22} />
      <Column grow>
        <Words variant="label">{again ? 'Ride again' : 'Plan a ride'}</Words>
        {!brief && (
          <Words variant="small" color="inkSoft">
            {again ? 'Pick another half-day you share' : 'Agree on a day, time and spot'}
          </Words>
        )}
      </Column>
    </>
  );
}

/** The ride plan at the top of a chat, or the way to make one. */
export function PinnedPlan({ chat, today, confirming, onOpen, onConfirm }) {
  const styles = useStyles();
  const { plan, planAwaitsMe } = chat;
  const ahead = plan && !plan.past;
  // Large text leaves no room for the place, so the plan is opened to be confirmed.
  const brief = useLargeText();
  const toConfirm = ahead && planAwaitsMe && !brief;
  return (
    <View
      role="region"
      aria-label="Ride plan"
      style={[styles.pin, { marginHorizontal: useGutter() }]}
    >
      <Tappable onPress={onOpen} style={styles.body}>
        {ahead ? (
          <Summary chat={chat} today={today} brief={brief} />
        ) : (
          <Invitation again={Boolean(plan)} brief={brief} />
        )}
        {!toConfirm && <Icon name="chevron-right" size={22} color="inkSoft" />}
      </Tappable>
      {toConfirm && <Button compact label="Confirm" busy={confirming} onPress={onConfirm} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, corners, shadows, space }) => ({
  pin: {
    zIndex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: corners.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.panel,
    ...shadows.card,
  },
  body: { flexGrow: 1, flexBasis: 170, flexDirection: 'row', alignItems: 'center', gap: space.md },
}));
