import { type LogInFields, logInFields } from '@sports-complex/contract';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { canChooseServer, useServerAddress, useServerStatus } from '@/api';
import {
  Button,
  Card,
  FormError,
  FormText,
  Text,
  submitForm,
  useIsSubmitting,
  useZodForm,
} from '@/components/ui';
import { logIn } from '../api';
import { EMAIL_INPUT, PASSWORD_INPUT } from '../inputs';
import { pendingPurpose } from '../purpose';
import { AuthFrame } from './AuthFrame';
import { ServerForm } from './ServerForm';

function SampleSignIns({ onPick }: { onPick: (account: LogInFields) => void }): ReactNode {
  const standIn = useServerStatus().data?.stand_in;
  if (!standIn?.sign_ins.length) return null;
  return (
    <Card>
      <Text variant="label">Try the demo</Text>
      {standIn.sign_ins.map(({ label, email, password }) => (
        <View key={email} className="gap-1">
          <Button
            writes
            label={label}
            variant="secondary"
            size="small"
            onPress={() => onPick({ email, password })}
          />
          <Text variant="caption" tone="muted" className="text-center">
            {email} · {password}
          </Text>
        </View>
      ))}
    </Card>
  );
}

function PasswordForm({ onChangeServer }: { onChangeServer: () => void }): ReactNode {
  const form = useZodForm(logInFields, { email: '', password: '' });
  const submit = submitForm(form, logIn);
  const purpose = pendingPurpose();

  function signInAs({ email, password }: LogInFields): void {
    form.setValue('email', email);
    form.setValue('password', password);
    void submit();
  }

  return (
    <AuthFrame
      title="Ready to play?"
      subtitle={
        purpose
          ? `Sign in or create an account ${purpose}.`
          : 'Book a court, climb the ranking and join the next event.'
      }
      below={
        <View className="gap-3">
          <Button label="Create an account" variant="outline" onPress={() => router.push('/sign-up')} />
          <Button
            label="See free courts and prices"
            variant="ghost"
            size="small"
            onPress={() => router.dismissTo('/visit')}
          />
          <SampleSignIns onPick={signInAs} />
          {canChooseServer && (
            <Button label="Change server" variant="ghost" size="small" onPress={onChangeServer} />
          )}
        </View>
      }
    >
      <FormText
        form={form}
        name="email"
        label="E-mail"
        {...EMAIL_INPUT}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormText form={form} name="password" label="Password" {...PASSWORD_INPUT} onSubmitEditing={submit} />
      <FormError form={form} />
      <Button writes label="Sign in" variant="gold" loading={useIsSubmitting(form)} onPress={submit} />
      <Button
        label="No password? Use a code"
        variant="ghost"
        size="small"
        className="-my-2"
        onPress={() => router.push({ pathname: '/code', params: { email: form.getValues('email') } })}
      />
    </AuthFrame>
  );
}

export function SignInScreen(): ReactNode {
  const address = useServerAddress();
  const [changingServer, setChangingServer] = useState(false);
  if (!address || changingServer)
    return <ServerForm current={address} onDone={() => setChangingServer(false)} />;
  return <PasswordForm onChangeServer={() => setChangingServer(true)} />;
}
