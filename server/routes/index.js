import { aboutRoutes } from './about.js';
import { accountRoutes } from './accounts.js';
import { billingRoutes } from './billing.js';
import { bundleRouteOver } from './bundle.js';
import { calendarRoutes } from './calendar.js';
import { chatRoutes } from './chats.js';
import { eventRoutes } from './events.js';
import { findRoutes } from './find.js';
import { mapRoutes } from './map.js';
import { moderationRoutes } from './moderation.js';
import { noticeRoutes } from './notices.js';
import { photoRoutes } from './photos.js';
import { requestRoutes } from './requests.js';
import { resortRoutes } from './resorts.js';
import { rideRoutes } from './rides.js';
import { safetyRoutes } from './safety.js';
import { tripRoutes } from './trips.js';

const GROUPS = {
  Find: findRoutes,
  Calendar: calendarRoutes,
  Requests: requestRoutes,
  Chats: chatRoutes,
  Rides: rideRoutes,
  Photos: photoRoutes,
  Accounts: accountRoutes,
  Resorts: resortRoutes,
  Trips: tripRoutes,
  Map: mapRoutes,
  Events: eventRoutes,
  Safety: safetyRoutes,
  Notices: noticeRoutes,
  Billing: billingRoutes,
  Moderation: moderationRoutes,
  About: aboutRoutes,
};

const BROWSING = ['Find', 'Map', 'Events', 'Trips', 'Resorts'];

function withDefaults(group, name, route) {
  const [method, path] = name.split(' ');
  const inQuery = method === 'GET' || method === 'DELETE';
  const reading = BROWSING.includes(group) ? 'browsing' : 'reading';
  const rank = method === 'GET' ? reading : 'writing';
  return {
    name,
    group,
    inQuery,
    rank,
    method: method.toLowerCase(),
    path,
    access: 'rider',
    ...route,
  };
}

const SINGLE_ROUTES = Object.entries(GROUPS).flatMap(([group, routes]) =>
  Object.entries(routes).map(([name, route]) => withDefaults(group, name, route)),
);

/**
 * Every call of the API. A route is for onboarded riders unless its `access` says otherwise.
 * `input` checks the query of a GET or DELETE or else the body, and `answer` describes the reply (none: 204).
 * A route that `creates` gets `{ isNew, answer }` from its controller, for 201 or 200.
 * With `itemsAreText`, the controller gives a page whose items are JSON text already.
 * Its `rank` says how soon it is turned away under load, and `patience` shortens its deadline.
 */
export const ROUTES = [
  ...SINGLE_ROUTES,
  withDefaults('Accounts', 'GET /bundle', bundleRouteOver(SINGLE_ROUTES)),
];
