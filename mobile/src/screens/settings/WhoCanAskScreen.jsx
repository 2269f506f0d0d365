import { WHO_CAN_ASK } from '@ski-buddy/rules';

import { Card, ChoiceRow, PushedScreen, Words } from '../../components';
import { WHO_CAN_ASK_LABELS } from '../../config/labels';
import { useMe } from '../../hooks/useMe';
import { useSetting } from '../../hooks/useSettings';

const TITLE = 'Who can ask me';

const DETAILS = {
  everyone: 'Any rider you have not blocked.',
  shared_half_day: 'They are free at the same resort and time as you.',
  women: 'Riders state their own gender. Nobody checks it.',
  nobody: 'You can still ask others.',
};

export default function WhoCanAskScreen() {
  const { gender } = useMe();
  const [chosen, choose] = useSetting('whoCanAsk');
  const choices = WHO_CAN_ASK.filter((choice) => choice !== 'women' || gender === 'woman');

  return (
    <PushedScreen title={TITLE} backTo="/settings">
      <Card variant="rows" role="radiogroup" aria-label={TITLE}>
        {choices.map((choice) => (
          <ChoiceRow
            key={choice}
            title={WHO_CAN_ASK_LABELS[choice]}
            detail={DETAILS[choice]}
            selected={choice === chosen}
            onPress={() => choose(choice)}
          />
        ))}
      </Card>
      <Words variant="small" color="inkSoft">
        Anyone else is told only that you are not taking requests. Your chats stay open, and nobody
        can message you until you accept.
      </Words>
    </PushedScreen>
  );
}
