import { type Calendar, type Match, answerersOf, formatInstant } from '@sports-complex/contract';
import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useCalendar } from '@/complex';
import { Button, Card, Notice, Photo, QueryState, Screen, Section } from '@/components/ui';
import { useIsStaff, useMe } from '@/session';
import { useMatch, useMatchActions } from '../hooks';
import { recorderOf } from '../sides';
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
      return { tone: 'danger', title: 'Voided by staff', message: `${recorded} It counts for no points.` };
  }
}

function Answers({ id }: { id: string }): ReactElement {
  const action = useMatchActions(id);
  return (
    <View className="flex-row gap-3">
      <Button label="Dispute" variant="outline" className="flex-1" {...action('dispute')} />
      <Button label="Confirm" variant="gold" className="flex-1" {...action('confirm')} />
    </View>
  );
}

export function MatchScreen({ id }: { id: string }): ReactElement {
  const query = useMatch(id);
  const calendar = useCalendar();
  const me = useMe();
  const isStaff = useIsStaff();
  const action = useMatchActions(id);
  const isMyTurn = query.data?.status === 'pending' && answerersOf(query.data).includes(me.id);
  return (
    <Screen dark title="Match" onRefresh={query.refetch} footer={isMyTurn ? <Answers id={id} /> : undefined}>
      <QueryState query={query}>
        {(match) => (
          <>
            <Card>
              <Scoreboard match={match} />
            </Card>
            <Notice {...statusNotice(match, isMyTurn, calendar)} />
            {match.status === 'voided' && match.booking_id && match.recorded_by === me.id && (
              <Button
                label="Record it again"
                writes
                onPress={() =>
                  router.push({ pathname: '/matches/new', params: { booking_id: match.booking_id } })
                }
              />
            )}
            {match.status === 'confirmed' && match.awards && (
              <PointsBreakdown match={match} awards={match.awards} />
            )}
            {match.photo_url && (
              <Section title="Photo">
                <Photo url={match.photo_url} label="Photo of the match" />
                {(isStaff || me.id === match.recorded_by) && (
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
            {isStaff && !isMyTurn && match.status !== 'voided' && (
              <Section title="Staff">
                <StaffRuling match={match} />
              </Section>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
