/** 1 rider, 2 riders */
export const counted = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

/** Joins the parts that are there with a middle dot. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');
