import { View } from 'react-native';

import { Button, Row, Words } from '../../components';
import { createStyles } from '../../theme';
import { usualDaysIn } from '../../utils/fortnight';
import { counted } from '../../utils/words';
import { useUnmarkedDates } from './useMarks';

/** Offers to fill the days that have entered the window. Nothing is marked without this tap. */
export function UsualWeekOffer({ editor, days, usualWeek }) {
  const styles = useStyles();
  const { slots, newDates, settleOffer } = usualWeek;
  const newDays = days.filter(({ date, away }) => newDates.includes(date) && !away);
  const open = useUnmarkedDates(editor.resortId, newDays);
  const offered = slots ? usualDaysIn(open, slots) : [];
  if (offered.length === 0) return null;

  function handleFill() {
    editor.fill(offered);
    settleOffer();
  }

  return (
    <View style={styles.offer}>
      <Words variant="label" color="actionInk">
        Still riding your usual week?
      </Words>
      <Row wrap>
        <Button compact label={`Fill ${counted(offered.length, 'new day')}`} onPress={handleFill} />
        <Button compact variant="plain" label="Not now" onPress={settleOffer} />
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors, corners, space }) => ({
  offer: {
    gap: space.sm,
    padding: space.md,
    borderRadius: corners.lg,
    backgroundColor: colors.actionWash,
  },
}));
