import { Block, blockQueries } from './blocks.js';
import { Availability, markQueries, Trip, tripQueries } from './calendar.js';
import { Chat, chatQueries } from './chats.js';
import { Entitlement, entitlementQueries } from './entitlement.js';
import { Event, eventQueries } from './events.js';
import { directLink, jointLink } from './links.js';
import { Message, messageQueries } from './messages.js';
import { Notice, noticeQueries } from './notice.js';
import { personalDataQueries } from './personalData.js';
import { Photo, photoQueries } from './photo.js';
import { Location, pinQueries } from './pins.js';
import { EvidencePhoto, evidencePhotoQueries, Report, reportQueries } from './reports.js';
import { Request, requestQueries } from './request.js';
import { Resort, ResortList, resortListQueries, resortQueries } from './resort.js';
import { lastSeenWrites, riderWrites } from './riderWrites.js';
import { Ride, rideQueries } from './rides.js';
import { RosterLog, rosterLogQueries } from './rosterLog.js';
import {
  AppleLink,
  appleLinkQueries,
  codeQueries,
  Session,
  sessionQueries,
  SignInCode,
  Throttle,
  throttleQueries,
} from './signIn.js';
import { Table } from './table.js';
import { riderQueries, User } from './user.js';

// Each model's schema, and the name in `db` and the maker of its queries.
const MODELS = {
  AppleLink: [AppleLink, 'appleLinks', appleLinkQueries],
  Availability: [Availability, 'marks', markQueries],
  Block: [Block, 'blocks', blockQueries],
  Chat: [Chat, 'chats', chatQueries],
  Entitlement: [Entitlement, 'entitlements', entitlementQueries],
  Event: [Event, 'events', eventQueries],
  EvidencePhoto: [EvidencePhoto, 'evidencePhotos', evidencePhotoQueries],
  Location: [Location, 'pins', pinQueries],
  Message: [Message, 'messages', messageQueries],
  Notice: [Notice, 'notices', noticeQueries],
  Photo: [Photo, 'photos', photoQueries],
  Report: [Report, 'reports', reportQueries],
  Request: [Request, 'requests', requestQueries],
  Resort: [Resort, 'resorts', resortQueries],
  ResortList: [ResortList, 'resortList', resortListQueries],
  Ride: [Ride, 'rides', rideQueries],
  RosterLog: [RosterLog, 'rosterLog', rosterLogQueries],
  Session: [Session, 'sessions', sessionQueries],
  SignInCode: [SignInCode, 'codes', codeQueries],
  Throttle: [Throttle, 'throttles', throttleQueries],
  Trip: [Trip, 'trips', tripQueries],
  User: [User, 'riders', riderQueries],
};

const MAKERS = Object.fromEntries(
  Object.entries(MODELS).map(([model, [, name, queriesOn]]) => [
    name,
    (tableOf) => queriesOn(tableOf(model)),
  ]),
);

/** A transaction uses few of the models, so each one's queries are made at their first use. */
function queriesOf(makers, connection, link) {
  const tableOf = (model) => new Table(connection.models[model], link);
  return new Proxy({}, { get: (made, name) => (made[name] ??= makers[name]?.(tableOf)) });
}

const OUTSIDE_TRANSACTION = {
  ...MAKERS,
  personalData: personalDataQueries,
  lastSeen: lastSeenWrites,
};
const IN_TRANSACTION = { ...MAKERS, riderWrites };

/** Puts the collections and indexes in place, and returns `db`: every query, by model. */
export async function openModels(connection) {
  await Promise.all(
    Object.entries(MODELS).map(([name, [schema]]) => connection.model(name, schema).init()),
  );
  return queriesOf(OUTSIDE_TRANSACTION, connection, directLink());
}

/** The same queries for one call that makes many reads at once. */
export const jointModels = (connection) => queriesOf(OUTSIDE_TRANSACTION, connection, jointLink());

/** The same queries over a link that is inside a transaction. Only this `db` has `riderWrites`. */
export const modelsIn = (link, connection) => queriesOf(IN_TRANSACTION, connection, link);
