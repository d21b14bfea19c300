import {
  type Calendar,
  type Match,
  answerersOf,
  canRecordAgain,
  formatInstant,
} from '@sports-complex/contract';
import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { useNow } from '@/api';
import { useCalendar } from '@/complex';
import { Button, Card, EmptyState, Notice, Photo, QueryState, Screen, Section } from '@/components/ui';
import { useMayTakePart } from '@/players';
import { useIsStaff, useMe } from '@/session';
import { useMatch, useMatchActions } from '../hooks';
import { recorderOf } from '../sides';
import { Answers } from './Answers';
import { PointsBreakdown } from './PointsBreakdown';
import { Scoreboard } from './Scoreboard';
import { StaffRuling } from './StaffRuling';

function statusNotice(match: Match, isMyTurn: boolean, calendar: Calendar): ComponentProps<typeof Notice> {
  const recorded = `Recorded by ${recorderOf(match)}.`;
  switch (match.status) {
    case 'pending':
      return {
        tone: isMyTurn ? 'warning' : 'info',
        title: isMyTurn ? 'Is this result right?' : 'Waiting for the other side',
        message: `${recorded} With no answer, it is confirmed on ${formatInstant(calendar, match.confirms_at)}.`,
      };
    case 'confirmed':
      return { tone: 'success', title: 'Confirmed', message: recorded };
    case 'disputed':
      return { tone: 'warning', title: 'Disputed', message: `${recorded} Staff will confirm or void it.` };
    case 'voided':
      return {
        tone: match.withdrawn ? 'info' : 'danger',
        title: match.withdrawn ? 'Withdrawn' : 'Voided by staff',
        message: `${recorded} It counts for no points.`,
      };
  }
}

function Details({ match, isMyTurn }: { match: Match; isMyTurn: boolean }): ReactElement {
  const calendar = useCalendar();
  const now = useNow();
  const isRecorder = useMe().id === match.recorded_by;
  const isStaff = useIsStaff();
  const mayRecord = useMayTakePart() && isRecorder && canRecordAgain(match, now);
  const action = useMatchActions(match);
  return (
    <>
      <Card>
        <Scoreboard match={match} />
      </Card>
      <Notice {...statusNotice(match, isMyTurn, calendar)} />
      {match.status === 'pending' && isRecorder && (
        <Button label="Withdraw this result" variant="outline" size="small" {...action('withdraw')} />
      )}
      {match.status === 'voided' && mayRecord && (
        <Button
          label="Record it again"
          writes
          onPress={() => router.push({ pathname: '/matches/new', params: { booking_id: match.booking_id } })}
        />
      )}
      {match.status === 'confirmed' && match.awards && (
        <PointsBreakdown match={match} awards={match.awards} />
      )}
      {match.photo_url && (
        <Section title="Photo">
          <Photo url={match.photo_url} label="Photo of the match" />
          {(isStaff || isRecorder) && (
            <Button
              label="Remove photo"
              variant="ghost"
              size="small"
              icon="trash-outline"
              {...action('removePhoto')}
            />
          )}
        </Section>
      )}
      {match.may_rule && match.status !== 'voided' && (
        <Section title="Staff">
          <StaffRuling match={match} />
        </Section>
      )}
    </>
  );
}

export function MatchScreen({ id }: { id: string }): ReactElement {
  const query = useMatch(id);
  const me = useMe();
  const isMyTurn = query.data?.status === 'pending' && answerersOf(query.data).includes(me.id);
  return (
    <Screen
      dark
      title="Match"
      onRefresh={query.refetch}
      footer={isMyTurn && query.data && <Answers match={query.data} />}
    >
      <QueryState query={query}>
        {(match) =>
          match.recorded_by ? (
            <Details match={match} isMyTurn={isMyTurn} />
          ) : (
            <EmptyState
              icon="lock-closed-outline"
              title="This page is for the match's players"
              message="Its score shows on their profiles once it is confirmed."
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
