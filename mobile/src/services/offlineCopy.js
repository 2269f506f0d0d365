/** A phone holds its own code. */
export function keepOfflineCopy() {}
