import { LinkifyIt } from 'linkify-it';

const links = new LinkifyIt({ fuzzyLink: true });

export const hasLink = (text) => links.test(text.normalize('NFKC'));

const UNSEEN = /\p{Default_Ignorable_Code_Point}/gu;
const HANDLE_OR_PHONE = /@\w|(\d[\s().-]*){7}/;
const OFFICIAL = /skibuddy|moderator|deleteduser|^(admin|support)$/;

/** Why a name cannot be used, or null. */
export function nameProblem(name) {
  const seen = name.replace(UNSEEN, '').normalize('NFKD');
  const letters = seen.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
  if (!letters) return 'Your name needs a letter or a digit.';
  if (hasLink(seen) || HANDLE_OR_PHONE.test(seen))
    return 'A name cannot hold a link, a handle or a phone number.';
  return OFFICIAL.test(letters) ? 'That name could be taken for the app or a moderator.' : null;
}
