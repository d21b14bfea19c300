import { accountRoutes, passwordChange } from '@sports-complex/contract';
import type { ReactNode } from 'react';
import { call } from '@/api';
import {
  Button,
  FormError,
  FormText,
  Sheet,
  Text,
  submitForm,
  toast,
  useIsSubmitting,
  useZodForm,
} from '@/components/ui';
import { rememberMe } from '@/session';
import { NEW_PASSWORD_INPUT, PASSWORD_INPUT } from '../inputs';
import { usePasswordPrompt } from '../password-prompt';

type Props = { title: string; message: string; asksCurrent?: boolean; onClose: () => void };

export function PasswordSheet({ title, message, asksCurrent, onClose }: Props): ReactNode {
  const form = useZodForm(passwordChange, { password: '', current_password: asksCurrent ? '' : undefined });
  const submit = submitForm(form, async ({ password, current_password }) => {
    const body = { password, current_password: current_password || undefined };
    rememberMe(await call(accountRoutes.changePassword, { body }));
    toast.success('Password saved');
    onClose();
  });
  return (
    <Sheet open title={title} onClose={onClose}>
      <Text tone="muted">{message}</Text>
      {asksCurrent && (
        <FormText
          form={form}
          name="current_password"
          label="Current password"
          hint="Not needed within an hour of signing in by code"
          {...PASSWORD_INPUT}
        />
      )}
      <FormText
        form={form}
        name="password"
        label="New password"
        {...NEW_PASSWORD_INPUT}
        onSubmitEditing={submit}
      />
      <FormError form={form} />
      <Button writes label="Save password" loading={useIsSubmitting(form)} onPress={submit} />
      <Button label="Not now" variant="ghost" size="small" onPress={onClose} />
    </Sheet>
  );
}

const MESSAGES = {
  cleared:
    'This was your first sign-in by code. To be sure that the account is yours alone, its old password has ended and other devices are signed out. Choose a new password.',
  offer: 'You signed in by code. Set a password now if you would like one for next time.',
};

/** Follows a sign-in by code. */
export function PasswordPrompt(): ReactNode {
  const { reason } = usePasswordPrompt();
  if (!reason) return null;
  return (
    <PasswordSheet
      title="Set a new password"
      message={MESSAGES[reason]}
      onClose={() => usePasswordPrompt.setState({ reason: null })}
    />
  );
}
