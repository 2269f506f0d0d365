import { Availability, RosterLog, Trip } from './calendar.js';
import { Chat, Message } from './chat.js';
import { Entitlement } from './entitlement.js';
import { Event, Location } from './nearby.js';
import { Notice } from './notice.js';
import { Photo } from './photo.js';
import { Request } from './request.js';
import { Resort, ResortList } from './resort.js';
import { Block, Report } from './safety.js';
import { AppleLink, Session, SignInCode, Throttle } from './signIn.js';
import { User } from './user.js';

const SCHEMAS = {
  AppleLink,
  Availability,
  Block,
  Chat,
  Entitlement,
  Event,
  Location,
  Message,
  Notice,
  Photo,
  Report,
  Request,
  Resort,
  ResortList,
  RosterLog,
  Session,
  SignInCode,
  Throttle,
  Trip,
  User,
};

const TAKES_SESSION_AS_OPTION = new Set(['insertOne', 'insertMany', 'bulkWrite']);

/** The models of one connection, with their collections and indexes in place. */
export async function openModels(connection) {
  const models = Object.entries(SCHEMAS).map(([name, schema]) => [
    name,
    connection.model(name, schema),
  ]);
  await Promise.all(models.map(([, model]) => model.init()));
  return Object.fromEntries(models);
}

/** The same models, with every call a part of the session's transaction. */
export function modelsIn(session, db) {
  const callInSession = (model, method) =>
    TAKES_SESSION_AS_OPTION.has(method)
      ? (documents, options) => model[method](documents, { ...options, session })
      : (...args) => model[method](...args).session(session);

  return new Proxy(db, { get: (_db, name) => new Proxy(db[name], { get: callInSession }) });
}
