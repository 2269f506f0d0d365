import { getCalendars, getLocales } from 'expo-localization';

const [{ languageCode, languageTag }] = getLocales();

const inPhonesLocale = (options) =>
  new Intl.DateTimeFormat(languageTag, {
    ...options,
    timeZone: 'UTC',
    calendar: 'gregory',
    numberingSystem: 'latn',
  }).format(new Date('2000-12-31T23:00:00Z'));

const isMonthFirst = /12.+31/.test(inPhonesLocale({ month: 'numeric', day: 'numeric' }));
const nearestEnglish = isMonthFirst ? 'en-US' : 'en-GB';

/** The app's words are English, so its dates and numbers are too, in the phone's own date order. */
export const LOCALE = languageCode === 'en' ? languageTag : nearestEnglish;

/** A browser does not tell the setting, but its locale does. */
export const USES_24_HOURS =
  getCalendars()[0].uses24hourClock || inPhonesLocale({ hour: 'numeric' }).includes('23');
