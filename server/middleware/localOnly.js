import { Refusal } from '../../rules/index.js';

const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/i;
const PROXY_HEADER = /^(forwarded|via|x-forwarded-.+|x-real-ip)$/;

/** Anyone who reaches a server with a fixed code can be any rider, so no tunnel or proxy may. */
export const isLocalRequest = ({ headers }) =>
  LOOPBACK_HOST.test(headers.host) && !Object.keys(headers).some((name) => PROXY_HEADER.test(name));

export function localOnly(request, _response, next) {
  next(isLocalRequest(request) ? undefined : new Refusal('not_local'));
}
