import AsyncStorage from '@react-native-async-storage/async-storage';
import { HOUR } from '@ski-buddy/rules';

// The screen that a link asked for, kept through sign-in. It is stored, since the phone may end the
// app while the mail app is open.

const KEY = 'landing';
const KEPT_FOR = HOUR;
const ON_THE_WAY_IN = /^\/(sign-in|code|onboarding)?$/;

export function rememberLanding(href) {
  if (ON_THE_WAY_IN.test(href)) return;
  AsyncStorage.setItem(KEY, JSON.stringify({ href, until: Date.now() + KEPT_FOR }));
}

export const forgetLanding = () => AsyncStorage.removeItem(KEY);

/** Resolves to that screen's address, once, or to null. */
export async function takeLanding() {
  const { href, until } = JSON.parse(await AsyncStorage.getItem(KEY)) ?? {};
  await forgetLanding();
  return Date.now() < until ? href : null;
}
