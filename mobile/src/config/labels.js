// The words for the values in rules/vocabulary.js.

export const SPORT_LABELS = { ski: 'Ski', snowboard: 'Snowboard', both: 'Ski & board' };
export const SPORT_ICONS = { ski: 'ski', snowboard: 'snowboard', both: 'snowflake' };

export const ABILITY_LABELS = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
  expert: 'Expert',
};

export const GENDER_LABELS = {
  woman: 'Woman',
  man: 'Man',
  nonbinary: 'Non-binary',
  unspecified: 'Prefer not to say',
};

export const SLOT_LABELS = { am: 'Morning', pm: 'Afternoon', all: 'All day' };
export const SLOT_ICONS = {
  am: 'weather-sunset-up',
  pm: 'weather-sunset-down',
  all: 'white-balance-sunny',
};

export const INTEREST_LABELS = {
  powder: 'Powder',
  groomers: 'Groomers',
  park: 'Park',
  trees: 'Trees',
  backcountry: 'Backcountry',
  apres: 'Après',
  moguls: 'Moguls',
  racing: 'Racing',
  touring: 'Touring',
  first_lifts: 'First lifts',
  photography: 'Photography',
  learning: 'Learning',
};

export const VISIBILITY_LABELS = { live: 'Live', fixed: 'Fixed spot', hidden: 'Hidden' };

export const WHO_CAN_ASK_LABELS = {
  everyone: 'Everyone',
  shared_half_day: 'Riders who share a half-day with me',
  women: 'Women only',
  nobody: 'Nobody for now',
};

export const REPORT_REASON_LABELS = {
  harassment: 'Harassment',
  spam: 'Spam',
  fake: 'Fake profile',
  inappropriate: 'Inappropriate content',
  underage: 'Under 18',
  unsafe: 'Unsafe behaviour',
  no_show: 'Did not show up',
  other: 'Something else',
};

export const NEWS_LOOKS = {
  request: { title: 'New request', icon: 'inbox-outline', tone: 'warm' },
  acceptance: { title: 'Request accepted', icon: 'chat-outline', tone: 'good' },
  ride_proposed: { title: 'Ride proposed', icon: 'calendar-plus', tone: 'warm' },
  ride_confirmed: { title: 'Ride confirmed', icon: 'calendar-check', tone: 'good' },
  ride_changed: { title: 'Ride changed', icon: 'pencil-outline', tone: 'caution' },
  ride_off: { title: 'Ride called off', icon: 'calendar-remove-outline', tone: 'alarm' },
  event_changed: { title: 'Event changed', icon: 'pencil-outline', tone: 'caution' },
  event_cancelled: { title: 'Event cancelled', icon: 'calendar-remove-outline', tone: 'alarm' },
  moderation: { title: 'From the moderators', icon: 'shield-outline', tone: 'caution' },
  report_handled: { title: 'Your report', icon: 'shield-check-outline', tone: 'good' },
  alert: { title: 'Someone to ride with', icon: 'bell-outline', tone: 'pro' },
};

/** A table of labels as the `{ value, label }` options that chips and pickers take. */
export const optionsOf = (labels) =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));
