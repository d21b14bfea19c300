import { type PasswordChange, passwordChange } from '@sports-complex/contract';
import type { ReactNode } from 'react';
import { FormSheet, FormText, Text, toast, useZodForm } from '@/components/ui';
import { changePassword } from '../api';
import { NEW_PASSWORD_INPUT, PASSWORD_INPUT } from '../inputs';
import { usePasswordPrompt } from '../password-prompt';

type Props = { title: string; message: string; asksCurrent?: boolean; onClose: () => void };

export function PasswordSheet({ title, message, asksCurrent, onClose }: Props): ReactNode {
  const form = useZodForm(passwordChange, { password: '', current_password: asksCurrent ? '' : undefined });

  async function save(change: PasswordChange): Promise<void> {
    await changePassword(change);
    toast.success('Password saved');
    onClose();
  }

  return (
    <FormSheet form={form} title={title} submitLabel="Save password" onSubmit={save} onClose={onClose}>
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
      <FormText form={form} name="password" label="New password" {...NEW_PASSWORD_INPUT} />
    </FormSheet>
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
