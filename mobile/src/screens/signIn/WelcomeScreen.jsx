import { codeRequestSchema, LIMITS } from '@ski-buddy/rules';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSessionStore } from '../../api/session';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { TextField } from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { Words } from '../../components/Words';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { AppleButton } from '../../components/signIn/AppleButton';
import { WelcomeHero } from '../../components/signIn/WelcomeHero';
import { PRIVACY, RULES } from '../../config/policies';
import { useAwaitedCode, useSendCode } from '../../hooks/useAwaitedCode';
import { openOutside } from '../../services/openOutside';
import { space } from '../../theme';
import { useApple } from './useApple';

function SmallPrint() {
  return (
    <Column style={{ alignItems: 'center' }}>
      <Words variant="small" color="inkSoft" centred>
        By continuing you confirm that you are {LIMITS.minAge} or over, and accept these:
      </Words>
      <Row wrap style={{ justifyContent: 'center', gap: 0 }}>
        {[RULES, PRIVACY].map(({ title, url }) => (
          <Button
            key={title}
            compact
            variant="plain"
            role="link"
            label={title}
            style={{ paddingHorizontal: space.sm }}
            onPress={() => openOutside(url)}
          />
        ))}
      </Row>
    </Column>
  );
}

export default function WelcomeScreen() {
  const { bottom } = useSafeAreaInsets();
  const apple = useApple();
  const { suspension } = useSessionStore();
  const email = useAwaitedCode((awaited) => awaited.email);
  const form = useSchemaForm(codeRequestSchema, { email });
  const send = useSendCode({ onError: ({ message }) => form.setError('email', { message }) });
  const handleSend = form.handleSubmit((values) => send.mutate(values));

  return (
    <ScreenFrame title="Sign in">
      <ScrollBody bottomSpace={bottom} top={<View style={{ height: space.lg }} />}>
        {suspension && (
          <Callout
            role="alert"
            tone="alarm"
            icon="account-cancel-outline"
            title="You were signed out"
          >
            {suspension}
          </Callout>
        )}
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
          <SmallPrint />
        </Card>
      </ScrollBody>
    </ScreenFrame>
  );
}
