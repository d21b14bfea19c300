import {
  CHALLENGE_BONUS_POINTS,
  CHALLENGE_EXPIRY_HOURS,
  MAX_CHALLENGE_MESSAGE,
  type Player,
  SPORTS,
  SPORT_NAMES,
  type Sport,
  formatInstant,
  priceOf,
} from '@sports-complex/contract';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { errorMessage, useNow, useWrite } from '@/api';
import { DateStrip, useCourtGrid, useShownDate } from '@/availability';
import { useCalendar, useComplex, useMoney } from '@/complex';
import {
  Button,
  ChoiceField,
  EmptyState,
  Notice,
  QueryState,
  Screen,
  SkeletonList,
  Text,
  TextField,
  useDiscardPrompt,
} from '@/components/ui';
import { useProfile } from '@/ranking';
import { useMe } from '@/session';
import { sendChallenge } from '../api';
import { freeSlotsOf } from '../free-slots';
import { OpponentField } from './OpponentField';
import { SlotChoice } from './SlotChoice';

export function ChallengeComposeScreen({
  to,
  sport: linkedSport,
}: {
  to?: string;
  sport?: Sport;
}): ReactElement {
  const { courts } = useComplex();
  const calendar = useCalendar();
  const money = useMoney();
  const now = useNow();
  const linkedOpponent = useProfile(to);
  const mostPlayed = useProfile(useMe().id).data?.standings[0]?.sport;
  const [pickedOpponent, setOpponent] = useState<Player>();
  const [pickedSport, setSport] = useState(linkedSport);
  const [date, setDate] = useShownDate('court');
  const [startsAt, setStartsAt] = useState<string>();
  const [courtId, setCourtId] = useState<string>();
  const [message, setMessage] = useState('');
  const grid = useCourtGrid(date);
  const send = useWrite(sendChallenge, {
    outdates: ['challenges'],
    silent: true,
    success: 'Challenge sent',
    onSuccess: ({ id }) => router.replace(`/challenges/${id}`),
  });
  useDiscardPrompt(message.trim() !== '' && !send.isPending && !send.isSuccess);

  // Each choice holds only while the live grid still offers it.
  const opponent = pickedOpponent ?? linkedOpponent.data;
  const sports = SPORTS.filter((one) => courts.some((court) => court.active && court.sport === one));
  const sport = sports.find((one) => one === (pickedSport ?? mostPlayed)) ?? sports[0];
  const slots = grid.data ? freeSlotsOf(grid.data, sport, now) : [];
  const slot = slots.find(({ starts_at }) => starts_at === startsAt);
  const court = slot?.courts.find(({ id }) => id === courtId);
  const wasLost = !slot && grid.data?.slots.some(({ starts_at }) => starts_at === startsAt);
  const prices = slot ? (court ? [court] : slot.courts).map((one) => priceOf(one, slot)) : [];
  const price = `${new Set(prices).size > 1 ? 'up to ' : ''}${money(Math.max(0, ...prices))}`;
  const proposal = opponent &&
    sport &&
    slot && { to_id: opponent.id, sport, proposed_start: slot.starts_at, court_id: court?.id, message };

  if (!sport) {
    return (
      <Screen title="New challenge" backTo="/ranking">
        <EmptyState
          icon="tennisball-outline"
          title="No courts yet"
          message="A challenge needs a court. Come back once staff have added one."
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="New challenge"
      backTo="/ranking"
      header={<DateStrip date={date} onChange={setDate} sport={sport} />}
      footer={
        <View className="gap-2">
          {send.error && <Notice tone="danger" message={errorMessage(send.error)} />}
          <Text variant="small" tone="muted" className="text-center">
            {proposal
              ? `${formatInstant(calendar, proposal.proposed_start)} · you pay ${price} at the desk if accepted`
              : `Choose ${opponent ? 'a slot' : 'an opponent'} to continue.`}
          </Text>
          <Button
            label="Send challenge"
            writes
            disabled={!proposal}
            loading={send.isPending}
            onPress={() => proposal && send.mutate(proposal)}
          />
        </View>
      }
    >
      {linkedOpponent.isLoading ? (
        <SkeletonList rows={1} />
      ) : (
        <OpponentField opponent={opponent} onPick={setOpponent} />
      )}
      <ChoiceField
        label="Sport"
        options={sports.map((value) => ({ value, label: SPORT_NAMES[value] }))}
        value={sport}
        onChange={setSport}
      />
      <QueryState query={grid} skeleton={<SkeletonList rows={2} />}>
        {() => (
          <SlotChoice
            slots={slots}
            slot={slot}
            court={court}
            error={wasLost ? 'The slot you chose is not free any more. Choose another.' : undefined}
            onPickSlot={(start) => {
              // The usual sport may load late, and must not change a choice already made.
              setSport(sport);
              setStartsAt(start);
            }}
            onPickCourt={setCourtId}
          />
        )}
      </QueryState>
      <TextField
        label="Message (optional)"
        multiline
        maxLength={MAX_CHALLENGE_MESSAGE}
        value={message}
        onChangeText={setMessage}
      />
      <Notice
        title="The slot is not held"
        message={`If your opponent accepts within ${CHALLENGE_EXPIRY_HOURS} hours, it is booked in your name under the usual rules, to pay at the desk. The winner gets ${CHALLENGE_BONUS_POINTS} extra points.`}
      />
    </Screen>
  );
}
