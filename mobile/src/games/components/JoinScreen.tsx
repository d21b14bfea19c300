import { type GameToJoin, SPORT_NAMES, countOf } from '@sports-complex/contract';
import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { isApiError } from '@/api';
import { useMoney } from '@/complex';
import { Button, Card, EmptyState, Notice, QueryState, Screen, Section, Text } from '@/components/ui';
import { openTab } from '@/lib/open-tab';
import { useMe } from '@/session';
import type { GameAddress } from '../api';
import { useGameToJoin, useJoin } from '../hooks';
import { GameBanner } from './GameBanner';
import { OpenSeat, Seat } from './Seat';

function whyGone(error: unknown, { code }: GameAddress): { title: string; message: string } | null {
  if (isApiError(error, 'spot_taken')) return { title: 'Spot just taken', message: error.message };
  if (!isApiError(error, 'not_found')) return null;
  return code
    ? { title: 'This link no longer works', message: 'Ask someone in the game to send it again.' }
    : { title: 'This game is no longer open', message: 'It has filled up, started or been cancelled.' };
}

function Game({ game }: { game: GameToJoin }): ReactElement {
  const money = useMoney();
  const share = game.share_cents > 0 ? `${money(game.share_cents)} each` : 'Free';
  return (
    <>
      <GameBanner game={game} detail={`${SPORT_NAMES[game.sport]} · ${share}`} />
      <Section title="Players">
        <Card>
          {game.players.map((player) => (
            <Seat key={player.id} of={player} label={player.name} />
          ))}
          {game.guest_count > 0 && <Seat of={{ name: 'Guest' }} label={countOf(game.guest_count, 'guest')} />}
          <OpenSeat game={game} />
        </Card>
      </Section>
    </>
  );
}

export function JoinScreen(address: GameAddress): ReactElement {
  const me = useMe();
  const query = useGameToJoin(address);
  const join = useJoin(address);
  const gone = whyGone(query.error, address);
  const game = gone ? undefined : query.data;
  const isIn = join.isSuccess || game?.players.some(({ id }) => id === me.id);

  useEffect(() => {
    if (isIn) router.replace(`/bookings/${address.id}`);
  }, [isIn, address.id]);

  const footer = game && (
    <>
      {game.refusal && !isIn ? (
        <Notice tone="warning" message={game.refusal} />
      ) : (
        game.share_cents > 0 && (
          <Text variant="small" tone="muted" className="text-center">
            Joining takes nothing from your credit.
          </Text>
        )
      )}
      <Button
        label="Join this game"
        writes
        disabled={game.refusal !== null}
        loading={join.isPending || isIn}
        onPress={() => join.mutate()}
      />
    </>
  );
  return (
    <Screen title="Join a game" footer={footer} onRefresh={query.refetch}>
      {gone ? (
        <EmptyState
          icon="people-outline"
          {...gone}
          action={{ label: 'Find a court', onPress: () => openTab('/courts') }}
        />
      ) : (
        <QueryState query={query}>{(loaded) => <Game game={loaded} />}</QueryState>
      )}
    </Screen>
  );
}
