import { type Match, answerersOf } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { Badge, LoadMore, Section } from '@/components/ui';
import { useMe } from '@/session';
import { useUnsettledMatches } from '../hooks';
import { MatchRow } from './MatchRow';

function NextStep({ match, myId }: { match: Match; myId: string }): ReactElement {
  if (match.status === 'disputed') return <Badge label="Disputed: staff will decide" />;
  if (answerersOf(match).includes(myId)) return <Badge label="Confirm or dispute" tone="gold" />;
  return <Badge label="Waiting for your opponent" />;
}

/** Takes no room until there is a result to show, which most days there isn't. */
export function ResultsToConfirm(): ReactElement | null {
  const me = useMe();
  const matches = useUnsettledMatches();
  if (!matches.data?.length) return null;
  return (
    <Section title="Results to confirm">
      {matches.data.map((match) => (
        <MatchRow key={match.id} match={match} playerId={me.id}>
          <NextStep match={match} myId={me.id} />
        </MatchRow>
      ))}
      <LoadMore query={matches} />
    </Section>
  );
}
