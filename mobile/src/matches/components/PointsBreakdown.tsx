import {
  type Award,
  type Awards,
  DELETED_PLAYER_NAME,
  type Match,
  otherSide,
  totalOf,
} from '@sports-complex/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Section, Text } from '@/components/ui';
import { PlayerRow } from '@/players';
import { playersOf } from '../sides';

const REASONS: Record<Award['reason'], string> = {
  win: 'for the win',
  upset_win: 'for beating a higher-ranked side',
  challenge: 'for winning a challenge',
  played: 'for playing',
};

export function PointsBreakdown({ match, awards }: { match: Match; awards: Awards }): ReactElement {
  return (
    <Section title="Points">
      {[match.winner, otherSide(match.winner)].flatMap((side) =>
        playersOf(match, side).map((player) => (
          <PlayerRow
            key={player.id}
            player={player}
            subtitle={awards[side].map(({ reason, points }) => `${points} ${REASONS[reason]}`).join('\n')}
            trailing={
              <Text variant="title" tone="gold" tabular>
                +{totalOf(awards[side])}
              </Text>
            }
            onPress={
              player.name === DELETED_PLAYER_NAME
                ? undefined
                : () =>
                    router.push({ pathname: '/players/[id]', params: { id: player.id, sport: match.sport } })
            }
          />
        )),
      )}
    </Section>
  );
}
