/** A phone's navigator moves the screen reader to a new screen by itself. */
export const useArrival = () => undefined;
