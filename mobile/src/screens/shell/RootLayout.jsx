import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ErrorState } from '../../components';
import { CentredPage } from '../../components/layout/CentredPage';
import { ConfirmHost } from '../../components/overlays/confirm';
import { ToastHost } from '../../components/overlays/toast';
import { useAccount } from '../../context/account';
import { DataProviders } from '../../context/DataProviders';
import { DarkTheme, DefaultTheme, ThemeProvider } from '../../services/navigation';
import { createStyles, useTheme } from '../../theme';
import { FONT_FILES } from '../../theme/fonts';
import { useLanding } from './useLanding';
import { useStackOptions } from './useStackOptions';

SplashScreen.preventAutoHideAsync();

function Routes() {
  const { status, failure, retry } = useAccount();
  const [fontsLoaded, fontFailure] = useFonts(FONT_FILES);
  const screenOptions = useStackOptions();
  const waiting = !(fontsLoaded || fontFailure) || (status === 'loading' && !failure);
  useLanding(status);

  useEffect(() => {
    if (!waiting) SplashScreen.hideAsync();
  }, [waiting]);

  if (waiting) return null;
  if (failure) {
    return (
      <CentredPage>
        <ErrorState error={failure} onRetry={retry} />
      </CentredPage>
    );
  }
  return (
    <Stack screenOptions={screenOptions}>
      <Stack.Protected guard={status === 'ready'}>
        <Stack.Screen name="(rider)" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'onboarding'}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'signedOut'}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout() {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const base = dark ? DarkTheme : DefaultTheme;

  useEffect(() => {
    setBackgroundColorAsync(colors.page);
  }, [colors.page]);

  return (
    <GestureHandlerRootView style={styles.column}>
      <KeyboardProvider>
        <ThemeProvider value={{ ...base, colors: { ...base.colors, background: colors.page } }}>
          <DataProviders>
            <Routes />
            <ConfirmHost />
            <ToastHost />
          </DataProviders>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

// In a wide window the app is a centred column, as wide as a large phone.
const useStyles = createStyles(({ colors, sizes }) => ({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.column,
    marginHorizontal: 'auto',
    overflow: 'hidden',
    backgroundColor: colors.page,
    boxShadow: `0 0 0 1px ${colors.hairline}`,
  },
}));
