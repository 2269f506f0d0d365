import { SERVER_URL } from './serverUrl';

/** The full address of a `{ id, url }` photo. Lists pass `'small'`. */
export const photoUrl = (photo, size) => `${SERVER_URL}${photo.url}${size ? `?size=${size}` : ''}`;
