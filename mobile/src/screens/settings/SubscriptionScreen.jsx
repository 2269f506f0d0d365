import { Button, Card, Column, PushedScreen, Words } from '../../components';
import { FeatureList } from '../../components/paywall/FeatureList';
import { featuresBesides } from '../../components/paywall/features';
import { NoMoneyNote } from '../../components/paywall/NoMoneyNote';
import { PLAN_LABELS } from '../../components/paywall/prices';
import { TAKES_MONEY, useEntitlement } from '../../hooks/useBilling';
import { useMe } from '../../hooks/useMe';
import { dayOfInstant, timeOfInstant } from '../../utils/dates';
import { openPaywall } from '../../utils/paywall';
import { dotted } from '../../utils/words';
import { useRestoreAction } from '../paywall/useRestoreAction';

const AFTER_PRO =
  'Without Pro, your extra trips are kept but cannot be edited, and your days away from home are hidden until you renew.';

function standingOf({ tier, proUntil }, entitlement) {
  if (!proUntil) return ['Free', 'Finding riders, requests, chat and safety are always free.'];
  const end = `${dayOfInstant(proUntil)} at ${timeOfInstant(proUntil)}`;
  if (tier === 'free') return ['Free', `Pro ended on ${end}.`];
  const plan = entitlement?.trial ? 'Free trial' : PLAN_LABELS[entitlement?.product];
  return [dotted('Pro', plan), `Runs until ${end}.`];
}

export default function SubscriptionScreen() {
  const me = useMe();
  const isPro = me.tier === 'pro';
  const [standing, detail] = standingOf(me, useEntitlement().data);
  const restore = useRestoreAction();

  return (
    <PushedScreen title="Subscription" backTo="/settings">
      <Card>
        <Column gap="xs">
          <Words variant="overline" color="actionInk">
            Your plan
          </Words>
          <Words variant="heading" level={2}>
            {standing}
          </Words>
          <Words>{detail}</Words>
          {me.proUntil && (
            <Words variant="small" color="inkSoft">
              {AFTER_PRO}
            </Words>
          )}
        </Column>
        {!isPro && <Button label="See plans" onPress={() => openPaywall()} />}
        <Button {...restore} />
      </Card>
      {isPro && !TAKES_MONEY && <NoMoneyNote />}
      <FeatureList title={isPro ? 'What you have' : 'What Pro adds'} features={featuresBesides()} />
    </PushedScreen>
  );
}
