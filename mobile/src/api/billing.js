import { createLocalBilling } from '../services/billing';
import { http } from './http';

export const billing = createLocalBilling({
  record: (order) => http.post('/billing/purchase', order),
  read: async () => (await http.get('/billing/entitlement')).entitlement,
});

export const plansQuery = { queryKey: ['billing', 'plans'], queryFn: () => billing.getPlans() };

export const entitlementQuery = {
  queryKey: ['billing', 'entitlement'],
  queryFn: () => billing.getEntitlement(),
};
