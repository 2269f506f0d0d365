// expo-localization reads `weekInfo`, which browsers have replaced. They count from 1 for Monday.
export const FIRST_WEEKDAY =
  (new Intl.Locale(navigator.language).getWeekInfo?.().firstDay ?? 1) - 1;
