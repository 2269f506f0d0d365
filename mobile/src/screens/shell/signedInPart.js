import * as screens from '../signedIn';

const LOADED = { part: screens, failed: false };

export const useSignedInPart = () => LOADED;

export const signedInScreen = (name) => LOADED.part[name];
