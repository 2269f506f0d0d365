import { getRandomValues } from 'expo-crypto';

/** 128 random bits. A browser has no `randomUUID` on a plain http:// network address. */
export const randomId = () =>
  Array.from(getRandomValues(new Uint32Array(4)), (part) => part.toString(36)).join('-');
