import { Stack } from 'expo-router';

import { useStackOptions } from './useStackOptions';

export default function SignInLayout() {
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Screen name="sign-in" />
      <Stack.Screen name="code" />
    </Stack>
  );
}
