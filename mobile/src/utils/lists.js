/** The list without the value if it was there, and with it if it was not. */
export const toggled = (list, value) =>
  list.includes(value) ? list.filter((item) => item !== value) : [...list, value];

export const bySoonest = (one, other) => one.startsAt.localeCompare(other.startsAt);
