import type { Upkeep } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { Button, Notice, Section, toast } from '@/components/ui';
import { useTestMail } from '../hooks';
import { TroubleNotice } from './TroubleNotice';

function reportTest({ sent }: { sent: boolean }): void {
  if (sent) toast.success('Sent. Look in your mailbox');
  else toast.error('The test mail could not be sent.');
}

export function MailState({ mail }: { mail: Upkeep['mail'] }): ReactElement {
  const test = useTestMail();
  if (!mail.is_on) {
    return (
      <Section title="Mail">
        <Notice
          title="Mail is not set up"
          message="Members get their notices only in the app, and sign-in codes from you. To send mail, whoever runs your server sets SMTP_URL."
        />
      </Section>
    );
  }
  return (
    <Section title="Mail">
      {mail.trouble ? (
        <TroubleNotice
          title="Mail is failing"
          trouble={mail.trouble}
          effect="Notices are kept and tried again, and sign-in codes have to come from you."
        />
      ) : (
        <Notice
          tone="success"
          title="Mail is on"
          message="It carries sign-in codes and the notices that can't wait."
        />
      )}
      <Button
        label="Send me a test mail"
        variant="secondary"
        size="small"
        writes
        loading={test.isPending}
        onPress={() => test.mutate(undefined, { onSuccess: reportTest })}
      />
    </Section>
  );
}
