import { type Match, SPORT_NAMES, formatDate, formatSets, otherSide, sideOf } from '@sports-complex/contract';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useCalendar } from '@/complex';
import { ListRow } from '@/components/ui';
import { namesOn } from '../sides';

type Props = { match: Match; playerId: string; trailing?: ReactNode; children?: ReactNode };

/** A match from one player's side. To someone who wasn't there it names no opponent, and leads nowhere. */
export function MatchRow({ match, playerId, trailing, children }: Props): ReactElement {
  const calendar = useCalendar();
  const side = sideOf(match, playerId) ?? 'a';
  const won = side === match.winner;
  const opponents = namesOn(match, otherSide(side));
  const [outcome, against] = won ? ['Won', 'Beat'] : ['Lost', 'Lost to'];
  return (
    <ListRow
      // Four names and the points leave a small phone no room for an icon.
      icon={trailing ? undefined : won ? 'trophy-outline' : 'tennisball-outline'}
      title={opponents ? `${against} ${opponents}` : outcome}
      subtitle={`${formatSets(match.sets, side)}\n${SPORT_NAMES[match.sport]} · ${formatDate(calendar.dateOf(match.played_at))}`}
      trailing={trailing}
      onPress={opponents ? () => router.push(`/matches/${match.id}`) : undefined}
    >
      {children}
    </ListRow>
  );
}
