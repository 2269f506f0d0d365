export const EVENTS_TAB = '/nearby?view=events';
