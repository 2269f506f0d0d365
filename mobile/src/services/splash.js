import { SplashScreen } from 'expo-router';

SplashScreen.preventAutoHideAsync();

export const hideSplash = () => SplashScreen.hideAsync();
