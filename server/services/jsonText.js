// JSON text in pieces, for answers whose larger part can be encoded once and sent many times.

/** An object's text without its closing brace. The object needs at least one field. */
export const openingOf = (object) => JSON.stringify(object).slice(0, -1);

/** Ends such an opening with at least one more field. */
export const closedWith = (opening, fields) => `${opening},${JSON.stringify(fields).slice(1)}`;

/** A page whose items are JSON text already. */
export const pageTextOf = ({ items, ...beside }) => closedWith(`{"items":[${items}]`, beside);
