import { type Member, type NewMember, newMember } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { FormSheet, FormText, changesIn, useZodForm } from '@/components/ui';

type Props = {
  /** With none, it adds one. */
  member?: Member;
  onSave(fields: NewMember, changes: Partial<NewMember>): Promise<unknown>;
  onClose(): void;
};

export function MemberSheet({ member, onSave, onClose }: Props): ReactElement {
  const form = useZodForm(newMember, {
    name: member?.name ?? '',
    email: member?.email ?? '',
    phone: member?.phone ?? '',
  });
  return (
    <FormSheet
      form={form}
      title={member ? 'Edit member' : 'Add a member'}
      submitLabel={member ? 'Save' : 'Add this member'}
      onSubmit={(fields) => onSave(fields, changesIn(form, fields))}
      onClose={onClose}
    >
      <FormText
        form={form}
        name="name"
        label="Name"
        autoFocus={!member}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormText
        form={form}
        name="email"
        label={member?.claimed ? 'E-mail' : 'E-mail · optional'}
        hint={member?.claimed ? 'They sign in with it.' : 'With it and a code, they can open this account.'}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormText form={form} name="phone" label="Phone · optional" inputMode="tel" autoComplete="off" />
    </FormSheet>
  );
}
