// A browser resizes the page for its keyboard, so there is nothing to follow.
export { Fragment as KeyboardProvider } from 'react';
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from 'react-native';

export const useKeyboardState = (select) => select({ isVisible: false, height: 0 });
