/** Holds one row of a FlashList. A phone's screen reader goes by where rows are drawn. */
export { View as ListCell } from 'react-native';
