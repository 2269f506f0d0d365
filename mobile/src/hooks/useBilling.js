import { cachedMe, meQuery } from '../api/accounts';
import { billing, entitlementQuery, plansQuery } from '../api/billing';
import { queryClient } from '../api/queryClient';
import { useScreenQuery } from './useScreenQuery';
import { useAction } from './useAction';

export const TAKES_MONEY = billing.takesMoney;

export const usePlans = () => useScreenQuery(plansQuery);

export const useEntitlement = () => useScreenQuery(entitlementQuery);

/** Pro shows before the rider is back on the screen that sent them, without a second call. */
async function takeUp(entitlement) {
  await queryClient.cancelQueries(meQuery);
  const pro = { tier: 'pro', proUntil: entitlement.expiresAt, trialUsed: true };
  queryClient.setQueryData(meQuery.queryKey, { ...cachedMe(), ...pro });
  queryClient.setQueryData(entitlementQuery.queryKey, entitlement);
  queryClient.invalidateQueries();
}

const useEntitlementWrite = (write) =>
  useAction(write, { onSuccess: (entitlement) => entitlement && takeUp(entitlement) });

export const usePurchase = () => useEntitlementWrite((plan) => billing.purchase(plan));

export const useRestore = () => useEntitlementWrite(() => billing.restore());
