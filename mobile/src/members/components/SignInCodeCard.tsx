import { type MemberDetail, formatInstant } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { useCalendar } from '@/complex';
import { Button, Card, Section, Text } from '@/components/ui';
import { useIssueCode } from '../hooks';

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
            For a member who can’t sign in. Check who they are first, since the code opens their account.
          </Text>
        )}
        <Button
          label={issued ? 'Issue another code' : 'Issue a code'}
          variant="outline"
          size="small"
          icon="key-outline"
          writes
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
