import {
  CHALLENGE_BONUS_POINTS,
  type Calendar,
  type Challenge,
  DELETED_PLAYER_NAME,
  SPORT_NAMES,
  formatInstant,
} from '@sports-complex/contract';
import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { invalidate } from '@/api';
import { useCalendar } from '@/complex';
import { Button, Card, ListRow, Notice, QueryState, Screen, Section, Text } from '@/components/ui';
import { PlayerRow } from '@/players';
import { useMe } from '@/session';
import { useChallenge } from '../hooks';
import { ChallengeAnswers } from './ChallengeAnswers';
import { ChallengeBooking } from './ChallengeBooking';

function statusNotice(
  challenge: Challenge,
  isMine: boolean,
  calendar: Calendar,
): ComponentProps<typeof Notice> {
  const { status, withdrawn, from, to } = challenge;
  const deadline = formatInstant(calendar, challenge.expires_at);
  const bonus = `The winner gets ${CHALLENGE_BONUS_POINTS} extra points.`;
  if (status === 'accepted')
    return {
      tone: 'success',
      title: 'Accepted',
      message: `The court is booked for ${isMine ? 'you' : from.name}. ${bonus}`,
    };
  if (challenge.called_off) {
    const message = challenge.booking_id
      ? 'Its booking was cancelled.'
      : "One of you can't play at the moment.";
    return { title: 'Called off', message };
  }
  if (status === 'declined') return { title: 'Declined', message: 'Nothing was booked.' };
  if (status === 'expired')
    return { title: withdrawn ? 'Withdrawn' : 'Expired', message: 'Nothing was booked.' };
  return isMine
    ? {
        title: `Waiting for ${to.name}`,
        message: `They can answer until ${deadline}. The slot is not held until they accept.`,
      }
    : {
        tone: 'warning',
        title: `Answer by ${deadline}`,
        message: `Accepting books the court for ${from.name}, who pays at the desk. ${bonus}`,
      };
}

function Details({ challenge }: { challenge: Challenge }): ReactElement {
  const calendar = useCalendar();
  const isMine = useMe().id === challenge.from_id;
  const rival = isMine ? challenge.to : challenge.from;
  const hasLeft = rival.name === DELETED_PLAYER_NAME;
  const { sport, status, booking_id, message } = challenge;
  return (
    <>
      <Notice {...statusNotice(challenge, isMine, calendar)} />
      {booking_id && status === 'accepted' ? (
        <ChallengeBooking bookingId={booking_id} />
      ) : (
        <Section title="Proposed slot">
          <ListRow
            icon="calendar-outline"
            title={formatInstant(calendar, challenge.proposed_start)}
            subtitle={`${SPORT_NAMES[sport]} · ${challenge.court_name ?? 'any free court'}`}
          />
        </Section>
      )}
      <Section title={isMine ? 'You challenged' : 'Challenged by'}>
        <PlayerRow player={rival} onPress={hasLeft ? undefined : () => router.push(`/players/${rival.id}`)} />
        {message !== '' && (
          <Card variant="outline">
            <Text>“{message}”</Text>
          </Card>
        )}
      </Section>
      {(status === 'declined' || status === 'expired') && !hasLeft && (
        <Button
          label="Propose another slot"
          variant="secondary"
          writes
          onPress={() => router.replace({ pathname: '/challenges/new', params: { to: rival.id, sport } })}
        />
      )}
    </>
  );
}

export function ChallengeScreen({ id }: { id: string }): ReactElement {
  const query = useChallenge(id);
  return (
    <Screen
      title="Challenge"
      onRefresh={() => invalidate('challenges', 'bookings')}
      footer={query.data?.status === 'sent' ? <ChallengeAnswers challenge={query.data} /> : undefined}
    >
      <QueryState query={query}>{(challenge) => <Details challenge={challenge} />}</QueryState>
    </Screen>
  );
}
