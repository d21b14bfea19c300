import { bookingRoutes, matchRoutes, rankingRoutes } from '@sports-complex/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { ME, NOW, fakeServer, refusal, renderScreen } from '../../test';
import { DisputesScreen, MatchScreen, RecordResultScreen, ResultsToConfirm } from '.';

const BIA = { id: '00000000-0000-4000-8000-0000000000b1', name: 'Bia Souza', photo_url: null };
const BOOKING = {
  id: '00000000-0000-4000-8000-0000000000d1',
  user_id: ME.id,
  opponent_id: null,
  players: [ME],
  resource_name: 'Padel 1',
  sport: 'padel',
  starts_at: '2027-03-09T18:00:00.000Z',
  ends_at: '2027-03-09T19:00:00.000Z',
  status: 'completed',
  match_id: null,
};
const MATCH = {
  id: '00000000-0000-4000-8000-0000000000e1',
  challenge_id: null,
  sport: 'padel',
  side_a: [BIA.id],
  side_b: [ME.id],
  players: [BIA, ME],
  sets: [{ a: 6, b: 4 }],
  winner: 'a',
  status: 'pending',
  photo_url: null,
  recorded_by: BIA.id,
  played_at: BOOKING.starts_at,
  confirms_at: '2027-03-12T09:00:00.000Z',
  awards: null,
  booking_id: BOOKING.id,
  dispute_reason: '',
  created_at: NOW,
};

const pageOf = (items: object[]) => ({ items, next_cursor: null });
const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));

function enterFirstSet(ours: string, theirs: string) {
  fireEvent.changeText(screen.getByLabelText('Set 1, your score'), ours);
  fireEvent.changeText(screen.getByLabelText('Set 1, their score'), theirs);
}

it('lets the recorder of a voided match record it again', async () => {
  fakeServer().on(matchRoutes.read, {
    ...MATCH,
    status: 'voided',
    recorded_by: ME.id,
    booking_id: BOOKING.id,
  });
  await renderScreen(<MatchScreen id={MATCH.id} />);
  await press('Record it again');
  expect(router.push).toHaveBeenCalledWith({ pathname: '/matches/new', params: { booking_id: BOOKING.id } });
});

describe('Record Result', () => {
  it('opened with no booking, offers those that still lack a result', async () => {
    const server = fakeServer();
    const past = [
      BOOKING,
      { ...BOOKING, id: 'recorded', resource_name: 'Padel 2', match_id: MATCH.id },
      { ...BOOKING, id: 'old', resource_name: 'Padel 3', starts_at: '2027-02-01T18:00:00.000Z' },
    ];
    server.on(bookingRoutes.list, ({ query }) => pageOf(query.when === 'past' ? past : []));
    await renderScreen(<RecordResultScreen />);
    await press(/Padel 1/);
    expect(router.setParams).toHaveBeenCalledWith({ booking_id: BOOKING.id });
    expect(screen.queryByText(/Padel [23]/)).toBeNull();
  });

  it('says what is wrong, then sends the sets that were played', async () => {
    const server = fakeServer();
    server.on(bookingRoutes.read, BOOKING);
    server.on(rankingRoutes.players, pageOf([BIA]));
    server.on(matchRoutes.record, MATCH);
    await renderScreen(<RecordResultScreen bookingId={BOOKING.id} />);
    await press('Submit result');
    await screen.findByText('Add the player or pair that you played against.');
    screen.getByText('2 fields above to correct');
    enterFirstSet('6', '');
    await screen.findByText('Give both scores of set 1.');
    enterFirstSet('6', '6');
    await screen.findByText('Set 1 is tied. Each set needs a winner.');

    enterFirstSet('7', '6');
    await press('Add an opponent');
    await press(/Bia Souza/);
    await press('Submit result');
    await waitFor(() => expect(router.replace).toHaveBeenCalledWith(`/matches/${MATCH.id}`));
    expect(server.calls(matchRoutes.record).map(({ body }) => body)).toEqual([
      {
        booking_id: BOOKING.id,
        sport: 'padel',
        side_a: [ME.id],
        side_b: [BIA.id],
        sets: [{ a: 7, b: 6 }],
        photo_url: null,
      },
    ]);
  });

  it("fixes a challenge's rival on the other side, and keeps the score when refused", async () => {
    const server = fakeServer();
    server.on(bookingRoutes.read, { ...BOOKING, user_id: BIA.id, opponent_id: ME.id, players: [BIA, ME] });
    server.on(matchRoutes.record, () => refusal(422, 'no_result_possible', 'That booking was cancelled.'));
    await renderScreen(<RecordResultScreen bookingId={BOOKING.id} />);
    await screen.findByText('Bia Souza');
    expect(screen.queryByLabelText('Remove Bia Souza')).toBeNull();
    enterFirstSet('6', '2');
    await press('Submit result');
    await screen.findByText('That booking was cancelled.');
    expect(screen.getByLabelText('Set 1, your score')).toHaveDisplayValue('6');
  });

  it('opens filled in from its address, also with a player who was not in the booking', async () => {
    const server = fakeServer();
    server.on(bookingRoutes.read, BOOKING);
    server.on(rankingRoutes.profile, { ...BIA, standings: [] });
    server.on(matchRoutes.record, MATCH);
    await renderScreen(
      <RecordResultScreen bookingId={BOOKING.id} side_a={ME.id} side_b={BIA.id} sets="6-3,4-6,10-8" />,
    );
    await press('Submit result');
    await waitFor(() => expect(router.replace).toHaveBeenCalled());
    expect(server.calls(matchRoutes.record)[0]?.body).toMatchObject({
      side_a: [ME.id],
      side_b: [BIA.id],
      sets: [
        { a: 6, b: 3 },
        { a: 4, b: 6 },
        { a: 10, b: 8 },
      ],
    });
  });

  it('offers no form before the booking starts', async () => {
    fakeServer().on(bookingRoutes.read, {
      ...BOOKING,
      status: 'confirmed',
      starts_at: '2027-03-10T18:00:00.000Z',
    });
    await renderScreen(<RecordResultScreen bookingId={BOOKING.id} />);
    expect(
      await screen.findByText('You can record the result once the booking has started.'),
    ).toBeOnTheScreen();
  });
});

describe('a pending result', () => {
  it("shows on Home from the reader's side", async () => {
    fakeServer().on(matchRoutes.unsettled, pageOf([MATCH]));
    await renderScreen(<ResultsToConfirm />);
    await press('Lost to Bia Souza');
    expect(screen.getByText(/^4–6/)).toBeOnTheScreen();
    expect(screen.getByText('Confirm or dispute')).toBeOnTheScreen();
    expect(router.push).toHaveBeenCalledWith(`/matches/${MATCH.id}`);
  });

  it('once confirmed, shows why each player got their points', async () => {
    const server = fakeServer();
    const awards = { a: [{ reason: 'upset_win', points: 15 }], b: [{ reason: 'played', points: 2 }] };
    const confirmed = { ...MATCH, status: 'confirmed', awards };
    server.on(matchRoutes.read, () => (server.calls(matchRoutes.confirm).length > 0 ? confirmed : MATCH));
    server.on(matchRoutes.confirm, confirmed);
    await renderScreen(<MatchScreen id={MATCH.id} />);
    await press('Confirm');
    expect(await screen.findByText('15 for beating a higher-ranked side')).toBeOnTheScreen();
    expect(screen.getByText('2 for playing')).toBeOnTheScreen();
  });

  it("can't be answered offline", async () => {
    const server = fakeServer();
    server.on(matchRoutes.read, MATCH);
    await renderScreen(<MatchScreen id={MATCH.id} />);
    await screen.findByText('Is this result right?');
    await act(async () => server.goOffline());
    for (const name of ['Confirm', 'Dispute']) expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});

describe('a disputed match', () => {
  const DISPUTED = { ...MATCH, status: 'disputed', dispute_reason: 'I won', may_rule: true };

  it.each([
    ['Void', 'Void match', matchRoutes.void],
    ['Confirm', 'Confirm result', matchRoutes.uphold],
  ])('is named in a question before %s', async (ruling, agreement, route) => {
    const server = fakeServer();
    server.on(matchRoutes.disputes, () => pageOf(server.calls(route).length > 0 ? [] : [DISPUTED]));
    server.on(route, MATCH);
    await renderScreen(<DisputesScreen />, { me: { role: 'staff' } });
    await screen.findByText('Disputed: “I won”');
    await press(ruling);
    await screen.findByText(/^Bia Souza beat Ana Lima 6–4\./);
    expect(server.calls(route)).toEqual([]);
    await press(agreement);
    expect(await screen.findByText('No disputes')).toBeOnTheScreen();
  });

  it('promises no new record once it is too old for one', async () => {
    fakeServer().on(matchRoutes.disputes, pageOf([{ ...DISPUTED, played_at: '2027-02-20T18:00:00.000Z' }]));
    await renderScreen(<DisputesScreen />, { me: { role: 'staff' } });
    await press('Void');
    expect(await screen.findByText(/It can't be recorded again\.$/)).toBeOnTheScreen();
  });
});
