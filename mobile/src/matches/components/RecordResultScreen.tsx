import {
  type Booking,
  MAX_SIDE_PLAYERS,
  type Player,
  type Sport,
  whyNoResult,
} from '@sports-complex/contract';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useNow } from '@/api';
import { useBooking } from '@/bookings';
import { useChallenge } from '@/challenges';
import { EmptyState, QueryState, Screen, SkeletonList } from '@/components/ui';
import { useWhyNotTakingPart } from '@/players';
import { useProfiles } from '@/ranking';
import { useMe } from '@/session';
import { lineupOf, setsFromLink } from '../result-form';
import { PlayedBookings } from './PlayedBookings';
import { ResultForm } from './ResultForm';

/** What an address fills in: each side's ids with commas between them, and sets such as "6-3,6-4". */
type Linked = { side_a?: string; side_b?: string; sets?: string };

function Frame({ children }: { children: ReactNode }): ReactElement {
  return (
    <Screen title="Record result" backTo="/bookings">
      {children}
    </Screen>
  );
}

function NothingToRecord({ why }: { why: string }): ReactElement {
  const action = { label: 'My bookings', onPress: () => router.replace('/bookings') };
  return <EmptyState icon="trophy-outline" title="No result to record" message={why} action={action} />;
}

function AlreadyRecorded({ matchId }: { matchId: string }): ReactElement {
  const action = { label: 'See the result', onPress: () => router.replace(`/matches/${matchId}`) };
  return <EmptyState icon="trophy-outline" title="This booking has a result" action={action} />;
}

function idsIn(side = ''): string[] {
  return side.split(',').filter(Boolean);
}

function FilledForm({
  booking,
  sport,
  linked,
}: {
  booking: Booking;
  sport: Sport;
  linked: Linked;
}): ReactElement {
  const me = useMe();
  const [ours, theirs] = [idsIn(linked.side_a), idsIn(linked.side_b)];
  const strangers = useProfiles(
    [...new Set([...ours, ...theirs])].filter((id) => !booking.players.some((player) => player.id === id)),
  );
  if (!strangers) {
    return (
      <Frame>
        <SkeletonList />
      </Frame>
    );
  }
  const others: Player[] = [...booking.players, ...strangers].filter(({ id }) => id !== me.id);
  const side_a = [me, ...others.filter(({ id }) => ours.includes(id))].slice(0, MAX_SIDE_PLAYERS);
  const rest = others.filter((other) => !side_a.includes(other));
  const side_b = rest
    .filter(({ id }) => theirs.length === 0 || theirs.includes(id))
    .slice(0, MAX_SIDE_PLAYERS);
  const lineup = side_a.length + theirs.length > 1 ? { side_a, side_b } : lineupOf(booking, me);
  return (
    <ResultForm booking={booking} sport={sport} start={{ ...lineup, sets: setsFromLink(linked.sets) }} />
  );
}

function ForBooking({ id, linked }: { id: string; linked: Linked }): ReactElement {
  const query = useBooking(id);
  const booking = query.data;
  const now = useNow();
  const problem = useWhyNotTakingPart() ?? (booking && whyNoResult(booking, now));

  if (booking?.sport && !booking.match_id && !problem)
    return <FilledForm booking={booking} sport={booking.sport} linked={linked} />;
  return (
    <Frame>
      <QueryState query={query}>
        {({ match_id }) =>
          match_id ? <AlreadyRecorded matchId={match_id} /> : problem && <NothingToRecord why={problem} />
        }
      </QueryState>
    </Frame>
  );
}

function ForChallenge({ id, linked }: { id: string; linked: Linked }): ReactElement {
  const query = useChallenge(id);
  if (query.data?.booking_id) return <ForBooking id={query.data.booking_id} linked={linked} />;
  return (
    <Frame>
      <QueryState query={query}>
        {() => <NothingToRecord why="Only an accepted challenge has a result." />}
      </QueryState>
    </Frame>
  );
}

export function RecordResultScreen({
  bookingId,
  challengeId,
  ...linked
}: Linked & {
  bookingId?: string;
  challengeId?: string;
}): ReactElement {
  if (bookingId) return <ForBooking id={bookingId} linked={linked} />;
  if (challengeId) return <ForChallenge id={challengeId} linked={linked} />;
  return (
    <Frame>
      <PlayedBookings />
    </Frame>
  );
}
