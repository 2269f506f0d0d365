import { PLAN_MONTHS } from '@ski-buddy/rules';

import { LOCALE } from '../../utils/locale';

export const PLAN_LABELS = { monthly: 'Monthly', yearly: 'Yearly' };

const PERIODS = { monthly: 'month', yearly: 'year' };

const money = (amount, currency) =>
  new Intl.NumberFormat(LOCALE, { style: 'currency', currency }).format(amount);

/** $29.99 a year */
export const billedPrice = ({ id, price, currency }) =>
  `${money(price, currency)} a ${PERIODS[id]}`;

/** What a plan that is longer than a month comes to each month. */
export const monthlyShare = ({ id, price, currency }) =>
  PLAN_MONTHS[id] > 1 && `about ${money(price / PLAN_MONTHS[id], currency)} a month`;
