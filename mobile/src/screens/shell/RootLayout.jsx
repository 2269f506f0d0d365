import { Stack } from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { useSessionStore } from '../../api/session';
import { Spinner } from '../../components/Spinner';
import { GestureRoot } from '../../components/gestures';
import { CentredPage } from '../../components/layout/CentredPage';
import { ConfirmHost } from '../../components/overlays/confirm';
import { ToastHost } from '../../components/overlays/toast';
import { ErrorState } from '../../components/States';
import { useAccount } from '../../context/account';
import { DataProviders } from '../../context/DataProviders';
import { KeyboardProvider } from '../../services/keyboard';
import { PART_FAILURE } from '../../services/lazyPart';
import { DarkTheme, DefaultTheme, ThemeProvider } from '../../services/navigation';
import { hideSplash } from '../../services/splash';
import { createStyles, useTheme } from '../../theme';
import { useFontsReady } from '../../theme/fonts';
import { useSignedInPart } from './signedInPart';
import { useLanding } from './useLanding';
import { useStackOptions } from './useStackOptions';

function Routes() {
  const { status, failure, retry } = useAccount();
  const fontsReady = useFontsReady();
  const screenOptions = useStackOptions();
  const isInside = Boolean(useSessionStore().session);
  const { part, failed } = useSignedInPart(isInside);
  const trouble = failure ? { error: failure, onRetry: retry } : isInside && failed && PART_FAILURE;
  const waiting = !fontsReady || (!trouble && (status === 'loading' || (isInside && !part)));
  useLanding(status === 'ready' && waiting ? 'loading' : status);

  useEffect(() => {
    if (!waiting) hideSplash();
  }, [waiting]);

  if (waiting)
    return (
      <CentredPage>
        <Spinner />
      </CentredPage>
    );
  if (trouble) {
    return (
      <CentredPage>
        <ErrorState {...trouble} />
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
    <GestureRoot style={styles.column}>
      <KeyboardProvider>
        <ThemeProvider value={{ ...base, colors: { ...base.colors, background: colors.page } }}>
          <DataProviders>
            <Routes />
            <ConfirmHost />
            <ToastHost />
          </DataProviders>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureRoot>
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
