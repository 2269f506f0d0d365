// The only module that names React Navigation. From Expo SDK 56 on, expo-router has its own copy.
export {
  DarkTheme,
  DefaultTheme,
  ThemeProvider,
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
