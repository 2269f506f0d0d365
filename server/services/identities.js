import { createHmac } from 'node:crypto';

import canonicalAddress from 'validator/lib/normalizeEmail.js';

export const keyedHashWith = (secret) => (value) =>
  createHmac('sha256', secret).update(value).digest('hex').slice(0, 32);

/** What an address's account is kept under. */
export const authIdOf = ({ keyedHash }, email) => keyedHash(`email:${email}`);

/** The same for all addresses that reach one mailbox. */
export function mailboxIdOf(world, email) {
  // The library drops a +tag only at the large providers, and would cut a Yahoo name at its hyphen.
  const untagged = email.replace(/(?<=.)\+.*@/, '@');
  return authIdOf(world, canonicalAddress(untagged, { yahoo_remove_subaddress: false }) || email);
}
