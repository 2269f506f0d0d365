import { getCalendars } from 'expo-localization';

/** 0 for Monday to 6 for Sunday, like `weekdayOf`. The phone counts from 1 for Sunday. */
export const FIRST_WEEKDAY = (getCalendars()[0].firstWeekday + 5) % 7;
