import { TIERS } from '@ski-buddy/rules';

import { counted } from '../../utils/words';

const { free } = TIERS;

/** What Pro adds, by the limit that a free rider meets. */
const FEATURES = {
  limit_requests: {
    icon: 'send-outline',
    title: 'Unlimited requests',
    detail: `Without Pro you can send ${free.requestsPerDay} a day.`,
  },
  limit_note: {
    icon: 'message-text-outline',
    title: 'A note with each request',
    detail: 'Break the ice before they accept.',
  },
  limit_resort: {
    icon: 'calendar-check-outline',
    title: 'Free days at any resort',
    detail: 'Without Pro, only at your home resort.',
  },
  limit_trips: {
    icon: 'bag-suitcase-outline',
    title: 'Unlimited trips',
    detail: `Without Pro you can plan ${counted(free.trips, 'trip')} at a time.`,
  },
  limit_filters: {
    icon: 'tune-variant',
    title: 'Every filter',
    detail: 'Age, gender, language, interests, season pass, nationality and experience.',
  },
  limit_alerts: {
    icon: 'bell-outline',
    title: 'Alerts',
    detail: 'Hear when a matching rider is free on one of your days.',
  },
  limit_map: {
    icon: 'map-outline',
    title: 'The whole map',
    detail: `Without Pro you see the nearest ${free.mapRiders} riders.`,
  },
  limit_events: {
    icon: 'flag-outline',
    title: 'Unlimited hosting',
    detail: `Without Pro you can host ${counted(free.eventsPerWeek, 'event')} a week.`,
  },
  priority: {
    icon: 'star-four-points-outline',
    title: 'Priority and a badge',
    detail: 'You come first in Find, with the Pro badge on your profile.',
  },
};

const LIST = Object.entries(FEATURES).map(([id, feature]) => ({ id, ...feature }));

export const featureFor = (reason) => LIST.find(({ id }) => id === reason);

export const featuresBesides = (reason) => LIST.filter(({ id }) => id !== reason);
