const TOKEN_KEY = 'moderator-token';
const NO_ANSWER = { code: 'unreachable', message: 'The server did not answer. Please try again.' };
const ENDS_SESSION = ['signed_out', 'not_moderator'];

/** Tells of a `change` when a moderator signs in or out. The token lasts as long as the tab. */
export const session = new EventTarget();

export const isSignedIn = () => TOKEN_KEY in sessionStorage;

export function setToken(token) {
  if (token) sessionStorage.setItem(TOKEN_KEY, token);
  else sessionStorage.removeItem(TOKEN_KEY);
  session.dispatchEvent(new Event('change'));
}

function bodyOf(response) {
  if (response.status === 204) return {};
  return response.headers.get('content-type').startsWith('image/')
    ? response.blob()
    : response.json();
}

/** Resolves to the answer's body, and rejects with `{ code, message }`. */
export async function call(method, path, body) {
  const token = sessionStorage.getItem(TOKEN_KEY);
  const answer = await fetch(path, {
    method,
    headers: token ? { authorization: `Bearer ${token}` } : {},
    body: JSON.stringify(body),
  })
    .then(bodyOf)
    .catch(() => ({ error: NO_ANSWER }));

  if (!answer.error) return answer;
  if (token && ENDS_SESSION.includes(answer.error.code)) setToken(null);
  throw answer.error;
}
