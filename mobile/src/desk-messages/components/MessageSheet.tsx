import { deskText } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { useComplex } from '@/complex';
import { FormSheet, FormText, useZodForm } from '@/components/ui';
import { useSendMessage } from '../hooks';

export function MessageSheet({ draft, onClose }: { draft: string; onClose(): void }): ReactElement {
  const { phone } = useComplex();
  const form = useZodForm(deskText, { text: draft });
  const sending = useSendMessage(onClose);
  return (
    <FormSheet
      form={form}
      title="Message the desk"
      submitLabel="Send to the desk"
      onSubmit={sending.mutateAsync}
      onClose={onClose}
    >
      <FormText
        form={form}
        name="text"
        label="Your message"
        hint={`Staff get it with your name, and reply in this chat.${phone ? ` If it can't wait, call ${phone}.` : ''}`}
        multiline
      />
    </FormSheet>
  );
}
