import { codeRequestSchema, LIMITS } from '@ski-buddy/rules';
import { Linking, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Card, Column, Row, TextField, useSchemaForm, Words } from '../../components';
import { ScreenBody } from '../../components/layout/ScreenBody';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { AppleButton } from '../../components/signIn/AppleButton';
import { WelcomeHero } from '../../components/signIn/WelcomeHero';
import { useAwaitedCode, useSendCode } from '../../hooks/useAwaitedCode';
import { useAbout } from '../../hooks/useSignIn';
import { space } from '../../theme';
import { useApple } from './useApple';

function SmallPrint() {
  const about = useAbout().data;
  const links = [
    { label: 'Terms', url: about?.termsUrl },
    { label: 'Privacy', url: about?.privacyUrl },
  ].filter(({ url }) => url);
  return (
    <Column style={{ alignItems: 'center' }}>
      <Words variant="small" color="inkSoft" centred>
        For skiers and snowboarders aged {LIMITS.minAge} and over.
      </Words>
      <Row wrap>
        {links.map(({ label, url }) => (
          <Button
            key={label}
            compact
            variant="plain"
            role="link"
            label={label}
            onPress={() => Linking.openURL(url)}
          />
        ))}
      </Row>
    </Column>
  );
}

export default function WelcomeScreen() {
  const { bottom } = useSafeAreaInsets();
  const apple = useApple();
  const email = useAwaitedCode((awaited) => awaited.email);
  const form = useSchemaForm(codeRequestSchema, { email });
  const send = useSendCode({ onError: ({ message }) => form.setError('email', { message }) });
  const handleSend = form.handleSubmit((values) => send.mutate(values));

  return (
    <ScreenFrame title="Sign in">
      <ScreenBody bottomSpace={bottom} top={<View style={{ height: space.lg }} />}>
        <WelcomeHero />
        <Card>
          <TextField
            control={form.control}
            name="email"
            label="E-mail address"
            hint="We send you a code. No password needed."
            placeholder="name@example.com"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={handleSend}
          />
          <Button label="Send code" busy={send.isPending} onPress={handleSend} />
          {apple.offered && <AppleButton onPress={apple.start} />}
        </Card>
        <SmallPrint />
      </ScreenBody>
    </ScreenFrame>
  );
}
