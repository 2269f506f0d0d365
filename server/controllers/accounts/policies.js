import { readFile } from 'node:fs/promises';

import escapeHtml from 'escape-html';

import { Refusal } from '../../../rules/index.js';
import { plainPage } from '../../services/plainPage.js';

// Each page's title, and the setting with which an operator replaces it.
const POLICIES = new Map([
  ['rules', ['Community rules', 'termsUrl']],
  ['privacy', ['Privacy', 'privacyUrl']],
  ['child-safety', ['Child safety', 'childSafetyUrl']],
  ['deletion', ['Deleting your account', 'deletionUrl']],
]);

/** The page as `html`, or the `url` of the operator's own. */
export async function showPolicy({ settings }, _visitor, { name }) {
  if (!POLICIES.has(name)) throw new Refusal('not_found');
  const [title, setting] = POLICIES.get(name);
  if (settings[setting]) return { url: settings[setting] };

  const body = await readFile(new URL(`../../data/policies/${name}.html`, import.meta.url), 'utf8');
  const address = escapeHtml(settings.contactEmail);
  return {
    html: plainPage(
      `Ski Buddy: ${title}`,
      `${body}<p>Write to us at <a href="mailto:${address}">${address}</a>.</p>`,
    ),
  };
}
