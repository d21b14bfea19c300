import { type DeskMessage, deskText } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { FormSheet, FormText, Notice, useZodForm } from '@/components/ui';
import { useReply } from '../hooks';

export function ReplySheet({ message, onClose }: { message: DeskMessage; onClose(): void }): ReactElement {
  const form = useZodForm(deskText, { text: '' });
  const replying = useReply(message.id, onClose);
  return (
    <FormSheet
      form={form}
      title={`Reply to ${message.name}`}
      submitLabel="Send reply"
      onSubmit={replying.mutateAsync}
      onClose={onClose}
    >
      <Notice message={message.text} />
      <FormText form={form} name="text" label="Reply" multiline autoFocus />
    </FormSheet>
  );
}
