import { countries, languages } from 'countries-list';

export const SPORTS = ['ski', 'snowboard', 'both'];
export const ABILITIES = ['beginner', 'intermediate', 'advanced', 'expert'];
export const GENDERS = ['woman', 'man', 'nonbinary', 'unspecified'];
export const SLOTS = ['am', 'pm', 'all'];
export const VISIBILITIES = ['live', 'fixed', 'hidden'];
export const WHO_CAN_ASK = ['everyone', 'shared_half_day', 'women', 'nobody'];
export const MAIL_KINDS = ['requests', 'changes', 'messages', 'reminders', 'alerts'];
export const ROOM_TYPES = ['resort', 'pass'];
export const REQUEST_BOXES = ['incoming', 'outgoing', 'closed'];
export const REPORT_TARGETS = ['user', 'message', 'event'];
export const REPORT_STATES = ['open', 'dismissed', 'actioned'];
export const URGENT_REASONS = ['unsafe', 'underage'];

export const INTERESTS = [
  'powder',
  'groomers',
  'park',
  'trees',
  'backcountry',
  'apres',
  'moguls',
  'racing',
  'touring',
  'first_lifts',
  'photography',
  'learning',
];

export const REPORT_REASONS = [
  'harassment',
  'spam',
  'fake',
  'inappropriate',
  'underage',
  'unsafe',
  'no_show',
  'other',
];

const namesByCode = (table) =>
  Object.fromEntries(Object.entries(table).map(([code, { name }]) => [code, name]));

/** English names by ISO 3166-1 alpha-2 code. */
export const COUNTRY_NAMES = namesByCode(countries);

/** English names by ISO 639-1 code. */
export const LANGUAGE_NAMES = namesByCode(languages);

export const DELETED_RIDER_NAME = 'Deleted user';
