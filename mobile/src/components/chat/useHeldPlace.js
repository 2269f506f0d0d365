/** On a phone, FlashList's native anchor keeps the row being read in place. */
export const useHeldPlace = () => ({ letGo() {} });
