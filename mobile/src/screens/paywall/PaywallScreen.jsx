import { RATES, TRIAL_DAYS } from '@ski-buddy/rules';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Button, Callout, goBack, PushedScreen, QueryState, Words } from '../../components';
import { FeatureList } from '../../components/paywall/FeatureList';
import { featureFor, featuresBesides } from '../../components/paywall/features';
import { NoMoneyNote } from '../../components/paywall/NoMoneyNote';
import { Pitch } from '../../components/paywall/Pitch';
import { PlanChoice } from '../../components/paywall/PlanChoice';
import { billedPrice } from '../../components/paywall/prices';
import { LegalLinks } from '../../components/settings/LegalLinks';
import { TAKES_MONEY, usePlans, usePurchase } from '../../hooks/useBilling';
import { useChangeMe, useMe } from '../../hooks/useMe';
import { showToast } from '../../services/toasts';
import { useRestoreAction } from './useRestoreAction';

function termsOf(plan, trialUsed) {
  if (trialUsed) return `${billedPrice(plan)}. You have had your free trial.`;
  return TAKES_MONEY ? `Then ${billedPrice(plan)}.` : 'It ends by itself, and nothing is charged.';
}

function Checkout({ plan, reason }) {
  const { trialUsed } = useMe();
  const purchase = usePurchase();
  const change = useChangeMe();

  function handleBought({ trial }) {
    if (reason === 'limit_alerts') change.mutate({ alertsOn: true });
    showToast({ message: trial ? 'Your free trial has started' : 'You have Pro', tone: 'good' });
    goBack();
  }

  return (
    <>
      <Button
        label={trialUsed ? 'Subscribe' : `Start ${TRIAL_DAYS}-day free trial`}
        busy={purchase.isPending}
        onPress={() => purchase.mutate(plan.id, { onSuccess: handleBought })}
      />
      <Words variant="small" color="inkSoft" centred>
        {termsOf(plan, trialUsed)}
      </Words>
    </>
  );
}

export default function PaywallScreen() {
  const { reason } = useLocalSearchParams();
  const isPro = useMe().tier === 'pro';
  // Fixed on arrival, or the answer to a purchase would unmount the button that waits for it.
  const [cameWithPro] = useState(isPro);
  const offering = !(cameWithPro && isPro);
  const plans = usePlans();
  const [planId, setPlanId] = useState();
  const plan = plans.data?.find(({ id }) => id === planId) ?? plans.data?.[0];
  const restore = useRestoreAction(goBack);

  return (
    <PushedScreen
      title="Ski Buddy Pro"
      footer={offering && plan && <Checkout plan={plan} reason={reason} />}
    >
      <Pitch reason={reason} />
      {offering ? (
        <QueryState query={plans}>
          {(offered) => <PlanChoice plans={offered} chosen={plan} onChoose={setPlanId} />}
        </QueryState>
      ) : (
        <Callout tone="good" icon="check-circle-outline" title="You already have Pro" />
      )}
      {!TAKES_MONEY && <NoMoneyNote />}
      <FeatureList
        title={featureFor(reason) ? 'Also in Pro' : 'What Pro adds'}
        features={featuresBesides(reason)}
      />
      <Button {...restore} />
      <Words variant="small" color="inkSoft" centred>
        The trial is for new subscribers. To keep spam out, nobody can send more than{' '}
        {RATES.requests.max} requests an hour.
      </Words>
      <LegalLinks />
    </PushedScreen>
  );
}
