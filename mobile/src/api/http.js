import { SECOND } from '@ski-buddy/rules';
import { create, isCancel } from 'axios';

import { SERVER_URL } from '../config/serverUrl';
import { noteServerTime } from './clock';
import { noteAnswer, noteSilence } from './connectivity';
import { Failure, unreachable } from './failure';
import { currentSession, expireToken } from './session';

export const CALL_TIMEOUT = 12 * SECOND;

/** Resolves to the answer's body and rejects with a Failure. */
export const http = create({
  baseURL: SERVER_URL,
  timeout: CALL_TIMEOUT,
  // A list goes as `ability=a&ability=b`.
  paramsSerializer: { indexes: null },
});

function signCall(config) {
  const token = config.token ?? currentSession()?.token;
  if (token) config.headers.Authorization = `Bearer ${token}`;
  return Object.assign(config, { token, sentAt: Date.now() });
}

function bodyOf({ data, headers, config }) {
  noteAnswer();
  if (headers['server-time']) noteServerTime(Number(headers['server-time']), config.sentAt);
  return data;
}

function throwFailure(error) {
  if (isCancel(error)) throw error;
  const { status, data } = error.response ?? {};
  // An error in any other form came from a proxy or a captive portal, not from our server.
  const refusal = data?.error?.code ? data.error : null;
  if (!refusal || (status >= 500 && !refusal.retryAfter)) noteSilence();
  if (status === 401) expireToken(error.config.token, refusal);
  throw refusal ? new Failure(refusal) : unreachable();
}

// Synchronous, so a call carries the token of the account that made it.
http.interceptors.request.use(signCall, null, { synchronous: true });
http.interceptors.response.use(bodyOf, throwFailure);
