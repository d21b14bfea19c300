import {
  type OpenGame,
  type Span,
  type Sport,
  countOf,
  formatNames,
  openingDateOf,
  overlaps,
} from '@sports-complex/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNow } from '@/api';
import { useCalendar, useCatalog, useMoney } from '@/complex';
import { Button, Card, Section, ShortList, Text } from '@/components/ui';
import { useMayTakePart } from '@/players';
import { useOpenGames } from '../hooks';
import { dayText, shortNameOf } from '../wording';
import { Face } from './Seat';

const SHOWN_AT_FIRST = 2;
const MAX_FACES = 4;

function companyOf({ players, guest_count }: OpenGame): string {
  const others = guest_count > 0 ? [countOf(guest_count, 'guest')] : [];
  return formatNames([...players.map((player) => shortNameOf(player, players)), ...others]);
}

function OpenGameCard({ game, namesDay }: { game: OpenGame; namesDay: boolean }): ReactElement {
  const calendar = useCalendar();
  const money = useMoney();
  const day = dayText(calendar, game, useNow());
  const title = `${namesDay ? `${day}, ` : ''}${calendar.timeOf(game.starts_at)} · ${game.resource_name}`;
  const share = game.share_cents > 0 ? `${money(game.share_cents)} each` : 'Free';
  const faces = game.players.slice(0, MAX_FACES - 1);
  return (
    <Card>
      <View className="gap-0.5">
        <Text weight="bold" tabular>
          {title}
        </Text>
        <Text variant="small" tone="muted">
          {[game.open_note, share].filter(Boolean).join(' · ')}
        </Text>
        <Text variant="small" tone="muted">
          {companyOf(game)} · need {game.open_spots}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="flex-row gap-1">
          {faces.map((player) => (
            <Face key={player.id} of={player} />
          ))}
          {Array.from({ length: Math.min(game.open_spots, MAX_FACES - faces.length) }, (_, spot) => (
            <Face key={spot} />
          ))}
        </View>
        <Button
          label="Join"
          accessibilityLabel={`Join ${title}`}
          size="small"
          onPress={() => router.push(`/games/${game.id}`)}
        />
      </View>
    </Card>
  );
}

type Props = {
  date?: string;
  sport?: Sport | null;
  /** Times at which the member already plays. */
  busy?: Span[];
};

/** Nothing at all while no game needs players. */
export function OpenGames({ date, sport, busy = [] }: Props): ReactElement | null {
  const catalog = useCatalog();
  const mayJoin = useMayTakePart();
  const games = (useOpenGames() ?? []).filter(
    (game) =>
      (!date || openingDateOf(catalog, game.starts_at) === date) &&
      (!sport || game.sport === sport) &&
      !busy.some((span) => overlaps(span, game)),
  );
  if (games.length === 0 || !mayJoin) return null;
  return (
    <Section title="Games that need players">
      <ShortList items={games} first={SHOWN_AT_FIRST}>
        {(game) => <OpenGameCard key={game.id} game={game} namesDay={!date} />}
      </ShortList>
    </Section>
  );
}
