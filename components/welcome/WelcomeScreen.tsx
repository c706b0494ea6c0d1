import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Body, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { host } from '@/lib/account/host';
import { createSignIn } from '@/lib/account/sign-in';
import { RADIUS } from '@/lib/theme/theme';
import { useTask } from '@/lib/use-task';
import { signIn, useSignedIn } from '@/store/signed-in';

export function WelcomeScreen() {
  const [{ sendCode, verifyCode }] = useState(() => createSignIn(host));
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const [sent, setSent] = useState<{ to: string; isResent: boolean } | null>(null);
  const notice = useSignedIn((state) => state.notice);
  const { run, isBusy, failure } = useTask();

  const send = () =>
    run(async () => {
      setSent({ to: await sendCode(email), isResent: !!sent });
      setCode('');
    });
  const verify = (to: string) => run(async () => signIn(await verifyCode(to, code)));

  return (
    <Screen>
      <Body contentContainerStyle={styles.body}>
        <Column>
          <Image aria-hidden source={require('@/assets/mark.png')} style={styles.mark} />
          <Text variant="capitals" tone="accent">
            Exam Current Affairs
          </Text>
          <Text variant="question" level={1}>
            The news that matters for your exam.
          </Text>
          <Text tone="secondary">
            A few topics a day, each brought back before you forget it. It works with no signal.
          </Text>
        </Column>
        {notice && <Notice message={notice} />}
        {sent ? (
          <Column key="code">
            <Field
              label="Sign-in code"
              hint={`We sent a ${sent.isResent ? 'new ' : ''}code to ${sent.to}.`}
              error={failure}
              value={code}
              onChangeText={setCode}
              onSubmitEditing={() => verify(sent.to)}
              autoFocus
              inputMode="numeric"
              autoComplete="one-time-code"
            />
            <Button label="Sign in" isBusy={isBusy} onPress={() => verify(sent.to)} />
            <Row wraps style={styles.links}>
              <Button kind="quiet" label="Resend code" onPress={send} />
              <Button
                kind="quiet"
                label="Change address"
                onPress={() => run(async () => setSent(null))}
              />
            </Row>
          </Column>
        ) : (
          <Column key="email">
            <Field
              label="Email"
              hint="We’ll send you a code. There is no password."
              placeholder="name@example.com"
              error={failure}
              value={email}
              onChangeText={setEmail}
              onSubmitEditing={send}
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="send"
            />
            <Button label="Send code" isBusy={isBusy} onPress={send} />
          </Column>
        )}
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { justifyContent: 'center', gap: 28, paddingTop: 24 },
  mark: { width: 64, height: 64, borderRadius: RADIUS.card, marginBottom: 8 },
  links: { justifyContent: 'space-between' },
});
