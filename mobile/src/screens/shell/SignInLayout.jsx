import { Stack } from 'expo-router';

import { useAwaitedCode } from '../../hooks/useAwaitedCode';
import { useSignedInPart } from './signedInPart';
import { useStackOptions } from './useStackOptions';

export default function SignInLayout() {
  const { restored, sentAt } = useAwaitedCode();
  const screenOptions = useStackOptions();
  // It arrives while the rider fetches their code.
  useSignedInPart(Boolean(sentAt));
  if (!restored) return null;
  return (
    <Stack screenOptions={screenOptions}>
      <Stack.Protected guard={!sentAt}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
      <Stack.Protected guard={Boolean(sentAt)}>
        <Stack.Screen name="code" />
      </Stack.Protected>
    </Stack>
  );
}
