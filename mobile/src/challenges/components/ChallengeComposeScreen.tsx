import {
  CHALLENGE_BONUS_POINTS,
  CHALLENGE_EXPIRY_HOURS,
  type DayOffer,
  MAX_CHALLENGE_MESSAGE,
  type Player,
  SPORT_NAMES,
  type Sport,
  formatInstant,
  formatSpan,
  overlaps,
} from '@sports-complex/contract';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { errorMessage } from '@/api';
import { DateStrip } from '@/availability';
import { useUpcomingBookings } from '@/bookings';
import { useCalendar, useMoney } from '@/complex';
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
import { useWhyNotTakingPart } from '@/players';
import { useProfile } from '@/ranking';
import { useSendChallenge } from '../hooks';
import { useProposal } from '../useProposal';
import { OpponentField } from './OpponentField';
import { SlotChoice } from './SlotChoice';

function highestPrice(games: DayOffer[]): number {
  return Math.max(...games.map(({ price_cents }) => price_cents));
}

/** `games` are those that accepting could book, all at the time of `game`. */
function Terms({ game, games }: { game: DayOffer; games: DayOffer[] }): ReactElement {
  const calendar = useCalendar();
  const money = useMoney();
  const clash = useUpcomingBookings()?.find((booking) => booking.sport && overlaps(booking, game));
  const differ = (key: 'ends_at' | 'price_cents'): boolean => games.some((other) => other[key] !== game[key]);
  const when = differ('ends_at') ? formatInstant(calendar, game.starts_at) : formatSpan(calendar, game);
  const price = `${differ('price_cents') ? 'up to ' : ''}${money(highestPrice(games))}`;
  return (
    <>
      {clash && (
        <Text variant="small" tone="danger" className="text-center">
          You already play on {clash.resource_name} then.
        </Text>
      )}
      <Text variant="small" tone="muted" className="text-center">
        {highestPrice(games) > 0 ? `${when}\nYou pay ${price} at the desk if accepted` : when}
      </Text>
    </>
  );
}

function NoChallenge(why: Omit<ComponentProps<typeof EmptyState>, 'icon'>): ReactElement {
  return (
    <Screen title="New challenge" backTo="/ranking">
      <EmptyState icon="flash-outline" {...why} />
    </Screen>
  );
}

type Props = { to?: string; sport?: Sport; startsAt?: string };

export function ChallengeComposeScreen({ to, ...linked }: Props): ReactElement {
  const whyNot = useWhyNotTakingPart();
  const linkedOpponent = useProfile(to);
  const [pickedOpponent, setOpponent] = useState<Player>();
  const [message, setMessage] = useState('');
  const proposal = useProposal(linked);
  const send = useSendChallenge();
  useDiscardPrompt(message.trim() !== '' && !send.isPending && !send.isSuccess);

  const { sport, onCourt } = proposal;
  if (whyNot) return <NoChallenge title="You can't send a challenge" message={whyNot} />;
  if (!sport)
    return (
      <NoChallenge
        title="No courts yet"
        message="A challenge needs a court. Come back once staff have added one."
      />
    );

  const opponent = pickedOpponent ?? linkedOpponent.data;
  const games = onCourt ? [onCourt] : proposal.atTime;
  const [game] = games;
  const challenge = opponent &&
    game && {
      to_id: opponent.id,
      sport,
      proposed_start: game.starts_at,
      court_id: onCourt?.resource_id,
      max_price_cents: highestPrice(games),
      message,
    };
  return (
    <Screen
      title="New challenge"
      backTo="/ranking"
      header={<DateStrip date={proposal.date} onChange={proposal.pickDate} sport={sport} />}
      footer={
        <>
          {send.error && <Notice tone="danger" message={errorMessage(send.error)} />}
          {opponent && game ? (
            <Terms game={game} games={games} />
          ) : (
            <Text variant="small" tone="muted" className="text-center">
              Choose {opponent ? 'a slot' : 'an opponent'} to continue.
            </Text>
          )}
          <Button
            label="Send challenge"
            writes
            disabled={!challenge}
            loading={send.isPending || send.isSuccess}
            onPress={() => challenge && send.mutate(challenge)}
          />
        </>
      }
    >
      {linkedOpponent.isLoading ? (
        <SkeletonList rows={1} />
      ) : (
        <OpponentField opponent={opponent} onPick={setOpponent} />
      )}
      <ChoiceField
        label="Sport"
        options={proposal.sports.map((value) => ({ value, label: SPORT_NAMES[value] }))}
        value={sport}
        onChange={proposal.pickSport}
      />
      <QueryState query={proposal.grid} skeleton={<SkeletonList rows={2} />}>
        {() => <SlotChoice proposal={proposal} />}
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
        message={`If your opponent accepts within ${CHALLENGE_EXPIRY_HOURS} hours, it is booked in your name under the usual rules. The winner gets ${CHALLENGE_BONUS_POINTS} extra points.`}
      />
    </Screen>
  );
}
