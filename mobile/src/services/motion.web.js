const IS_REDUCED = window.matchMedia('(prefers-reduced-motion: reduce)').matches;

/** Read once at launch, as Reanimated does, which this keeps out of the first load. */
export const useReducedMotion = () => IS_REDUCED;
