import { Card, ChoiceRows, PushedScreen, Words } from '../../components';
import { optionsOf, WHO_CAN_ASK_LABELS } from '../../config/labels';
import { useMe } from '../../hooks/useMe';
import { useSetting } from './useSettings';

const TITLE = 'Who can ask me';

const DETAILS = {
  everyone: 'Any rider you have not blocked.',
  shared_half_day: 'They are free at the same resort and time as you.',
  women: 'Only women find you and your days. Riders state their own gender, and nobody checks it.',
  nobody: 'Nobody new finds you or your days. You can still ask others.',
};

export default function WhoCanAskScreen() {
  const { gender } = useMe();
  const [chosen, choose] = useSetting('whoCanAsk');
  const options = optionsOf(WHO_CAN_ASK_LABELS)
    .filter(({ value }) => value !== 'women' || gender === 'woman')
    .map((option) => ({ ...option, detail: DETAILS[option.value] }));

  return (
    <PushedScreen title={TITLE} backTo="/settings">
      <Card variant="rows">
        <ChoiceRows label={TITLE} options={options} value={chosen} onChange={choose} />
      </Card>
      <Words variant="small" color="inkSoft">
        Anyone else is told only that you are not taking requests. Your partners, and riders with
        whom you have an open request, see you as before.
      </Words>
    </PushedScreen>
  );
}
