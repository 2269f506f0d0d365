import { Availability, Trip } from './calendar.js';
import { Chat, Message } from './chat.js';
import { Entitlement } from './entitlement.js';
import { Event, Location } from './nearby.js';
import { Notice } from './notice.js';
import { Photo } from './photo.js';
import { Request } from './request.js';
import { Resort, ResortList } from './resort.js';
import { RosterLog } from './rosterLog.js';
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

// Where a method takes its options. Mongoose's other methods return a query to put the session on.
const MODEL_OPTIONS_AT = { insertOne: 1, insertMany: 1, bulkWrite: 1 };
const DRIVER_OPTIONS_AT = {
  ...MODEL_OPTIONS_AT,
  aggregate: 1,
  deleteOne: 1,
  deleteMany: 1,
  find: 1,
  findOne: 1,
  distinct: 2,
  replaceOne: 2,
  updateOne: 2,
  updateMany: 2,
  findOneAndUpdate: 2,
};

/** The models of one connection, with their collections and indexes in place. */
export async function openModels(connection) {
  const models = Object.entries(SCHEMAS).map(([name, schema]) => [
    name,
    connection.model(name, schema),
  ]);
  await Promise.all(models.map(([, model]) => model.init()));
  return Object.fromEntries(models);
}

/**
 * The same models, with every call a part of the session's transaction. That includes calls on
 * `Model.collection`, the bare driver, which busy paths use since casting doubles a query's cost.
 */
export function modelsIn(session, db) {
  const bound =
    (target, method, optionsAt) =>
    (...args) => {
      if (!optionsAt) return target[method](...args).session(session);
      args[optionsAt] = { ...args[optionsAt], session };
      return target[method](...args);
    };
  const onDriver = { get: (driver, method) => bound(driver, method, DRIVER_OPTIONS_AT[method]) };
  const onModel = {
    get: (model, method) =>
      method === 'collection'
        ? new Proxy(model.collection, onDriver)
        : bound(model, method, MODEL_OPTIONS_AT[method]),
  };
  return new Proxy(db, { get: (_db, name) => new Proxy(db[name], onModel) });
}
