import { CHALLENGE_BONUS_POINTS, type Challenge, SPORT_NAMES, formatInstant } from '@sports-complex/contract';
import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { useNow } from '@/api';
import { useCalendar } from '@/complex';
import { Badge, EmptyState, ListRow, LoadMore, QueryState, Section, SkeletonList } from '@/components/ui';
import { useMayTakePart } from '@/players';
import { useMe } from '@/session';
import { useOpenChallenges } from '../hooks';

function nextStepOf(challenge: Challenge, isMine: boolean, now: number): ComponentProps<typeof Badge> {
  if (challenge.status === 'sent')
    return isMine ? { label: 'Waiting for an answer' } : { label: 'Your turn to answer', tone: 'gold' };
  return Date.parse(challenge.proposed_start) > now
    ? { label: 'Accepted', tone: 'success' }
    : { label: 'Record the result', tone: 'gold' };
}

function ChallengeRow({ challenge }: { challenge: Challenge }): ReactElement {
  const calendar = useCalendar();
  const isMine = useMe().id === challenge.from_id;
  const now = useNow();
  return (
    <ListRow
      icon="flash-outline"
      title={isMine ? `You challenged ${challenge.to.name}` : `${challenge.from.name} challenged you`}
      subtitle={`${SPORT_NAMES[challenge.sport]} · ${formatInstant(calendar, challenge.proposed_start)}`}
      onPress={() => router.push(`/challenges/${challenge.id}`)}
    >
      <Badge {...nextStepOf(challenge, isMine, now)} />
    </ListRow>
  );
}

export function OpenChallenges(): ReactElement | null {
  const challenges = useOpenChallenges();
  if (!useMayTakePart() && !challenges.data?.length) return null;
  return (
    <Section title="Open challenges">
      <QueryState query={challenges} skeleton={<SkeletonList rows={1} />}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState
              icon="flash-outline"
              title="No open challenges"
              message={`Winning one earns ${CHALLENGE_BONUS_POINTS} extra points.`}
              action={{ label: 'Challenge a player', onPress: () => router.push('/challenges/new') }}
            />
          ) : (
            <>
              {items.map((challenge) => (
                <ChallengeRow key={challenge.id} challenge={challenge} />
              ))}
              <LoadMore query={challenges} />
            </>
          )
        }
      </QueryState>
    </Section>
  );
}
