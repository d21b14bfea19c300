import { sideOf, totalOf } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { LoadMore, Photo, QueryState, Section, Text } from '@/components/ui';
import { useMatchesOf } from '../hooks';
import { MatchRow } from './MatchRow';

export function RecentMatches({ playerId, seasonId }: { playerId: string; seasonId?: string }): ReactElement {
  const matches = useMatchesOf(playerId, seasonId);
  return (
    <Section title={seasonId ? "That season's matches" : 'Recent matches'}>
      <QueryState query={matches}>
        {(items) => (
          <>
            {items.length === 0 && <Text tone="muted">Matches show here once they are confirmed.</Text>}
            {items.map((match) => (
              <MatchRow
                key={match.id}
                match={match}
                playerId={playerId}
                trailing={
                  <Text variant="heading" tone="gold" tabular>
                    +{totalOf(match.awards?.[sideOf(match, playerId) ?? 'a'] ?? [])}
                  </Text>
                }
              >
                {match.photo_url && (
                  <Photo url={match.photo_url} label="Photo of the match" className="mt-2" />
                )}
              </MatchRow>
            ))}
            <LoadMore query={matches} />
          </>
        )}
      </QueryState>
    </Section>
  );
}
