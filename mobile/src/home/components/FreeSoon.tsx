import { SPORT_NAMES, type Suggestions, formatLength, minutesIn, overlaps } from '@sports-complex/contract';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useNow } from '@/api';
import { OfferRow, useFreshOffers } from '@/availability';
import { companyText, openConfirm, openConfirmAgain, useSuggestions } from '@/bookings';
import { useCalendar, useMoney } from '@/complex';
import { ListRow, QueryState, Section, Skeleton } from '@/components/ui';
import { dayText } from '@/games';
import { useMe } from '@/session';

function UsualGame({ game }: { game: NonNullable<Suggestions['usual']> }): ReactElement {
  const company = companyText({ players: game.players, guests: [], open_spots: 0 }, useMe().id);
  const calendar = useCalendar();
  const price = useMoney()(game.price_cents);
  return (
    <Section title="Play again">
      <ListRow
        variant="outline"
        icon="repeat-outline"
        title={`${dayText(calendar, game, useNow())}, ${calendar.timeOf(game.starts_at)}`}
        subtitle={`${game.resource_name} · ${formatLength(minutesIn(game))} · ${price}${company && `\n${company}`}`}
        onPress={() =>
          openConfirmAgain(
            game,
            game.players.map(({ id }) => id),
          )
        }
      />
    </Section>
  );
}

/** The member's usual game, and a few more free times. None clashes with a game of theirs. */
export function FreeSoon(): ReactNode {
  const query = useSuggestions();
  const { data, refetch } = query;
  const all = useMemo(() => data && [...(data.usual ? [data.usual] : []), ...data.items], [data]);
  const fresh = useFreshOffers(all, refetch);
  const usual = data?.usual && fresh.includes(data.usual) ? data.usual : null;
  const offers = fresh.filter((offer) => !usual || !overlaps(usual, offer));
  return (
    <>
      {usual && <UsualGame game={usual} />}
      {(!data || offers.length > 0) && (
        <Section title={data?.sport ? `Free soon · ${SPORT_NAMES[data.sport]}` : 'Free soon'}>
          <QueryState query={query} skeleton={<Skeleton className="h-14" />}>
            {() => <OfferRow offers={offers} onPick={(offer) => openConfirm(offer)} />}
          </QueryState>
        </Section>
      )}
    </>
  );
}
