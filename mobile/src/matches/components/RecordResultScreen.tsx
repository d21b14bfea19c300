import { whyNoResult } from '@sports-complex/contract';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useNow } from '@/api';
import { useBooking } from '@/bookings';
import { useChallenge } from '@/challenges';
import { EmptyState, QueryState, Screen, SkeletonList } from '@/components/ui';
import { useProfile } from '@/ranking';
import { useMe } from '@/session';
import { PlayedBookings } from './PlayedBookings';
import { ResultForm } from './ResultForm';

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

function ForBooking({ id }: { id: string }): ReactElement {
  const query = useBooking(id);
  const booking = query.data;
  const me = useMe();
  const now = useNow();
  const rivalId = booking?.opponent_id === me.id ? booking.user_id : booking?.opponent_id;
  const profile = useProfile(rivalId);
  const problem = booking && whyNoResult(booking, now);

  if (booking?.sport && !booking.match_id && !problem && !profile.isLoading) {
    // A rival who has asked to be deleted has no profile, but still played.
    const rival = rivalId
      ? (profile.data ?? { id: rivalId, name: 'Your opponent', photo_url: null })
      : undefined;
    return <ResultForm booking={booking} sport={booking.sport} rival={rival} />;
  }
  return (
    <Frame>
      <QueryState query={query}>
        {({ match_id }) =>
          match_id ? (
            <AlreadyRecorded matchId={match_id} />
          ) : problem ? (
            <NothingToRecord why={problem} />
          ) : (
            <SkeletonList />
          )
        }
      </QueryState>
    </Frame>
  );
}

function ForChallenge({ id }: { id: string }): ReactElement {
  const query = useChallenge(id);
  if (query.data?.booking_id) return <ForBooking id={query.data.booking_id} />;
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
}: {
  bookingId?: string;
  challengeId?: string;
}): ReactElement {
  if (bookingId) return <ForBooking id={bookingId} />;
  if (challengeId) return <ForChallenge id={challengeId} />;
  return (
    <Frame>
      <PlayedBookings />
    </Frame>
  );
}
