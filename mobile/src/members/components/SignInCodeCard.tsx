import { type MemberDetail, formatInstant } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { useCalendar } from '@/complex';
import { Button, Card, Section, Text } from '@/components/ui';
import { useIssueCode } from '../hooks';

function purposeOf({ email, claimed }: MemberDetail): string {
  if (!email) return 'To use the app they need an e-mail address. Add one above, and then give them a code.';
  const who = claimed ? 'For a member who can’t sign in.' : 'They haven’t signed in yet.';
  return `${who} Check who they are first, since the code opens their account.`;
}

export function SignInCodeCard({ member }: { member: MemberDetail }): ReactElement {
  const calendar = useCalendar();
  const issue = useIssueCode(member.id);
  const issued = issue.data;
  return (
    <Section title="Sign-in code">
      <Card variant={issued ? 'highlight' : 'plain'}>
        {issued ? (
          <>
            <Text variant="title" tabular selectable role="status" className="tracking-widest">
              {issued.code}
            </Text>
            <Text variant="small">
              It works once with {member.email}, until {calendar.timeOf(issued.expires_at)}.
            </Text>
          </>
        ) : (
          <Text variant="small" tone="muted">
            {purposeOf(member)}
          </Text>
        )}
        <Button
          label={issued ? 'Issue another code' : 'Issue a code'}
          variant="outline"
          size="small"
          icon="key-outline"
          writes
          disabled={!member.email}
          loading={issue.isPending}
          onPress={() => issue.mutate()}
        />
      </Card>
      {member.issued_codes.map(({ issued_by_name, created_at }, index) => (
        <Text key={index} variant="caption" tone="muted">
          Issued by {issued_by_name}, {formatInstant(calendar, created_at)}
        </Text>
      ))}
    </Section>
  );
}
