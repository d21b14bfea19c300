import { rankingRoutes } from '@sports-complex/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { ME, NOW, fakeServer, renderScreen } from '../../test';
import { PlayerProfileScreen, RankingScreen, SeasonsScreen } from '.';

const BIA = { id: '00000000-0000-4000-8000-0000000000b1', name: 'Bia Souza', photo_url: null };
const SEASON = {
  id: '00000000-0000-4000-8000-0000000000c1',
  name: 'Summer',
  starts_on: '2027-01-01',
  ends_on: '2027-06-30',
  active: true,
};
const LEADER = {
  user_id: BIA.id,
  name: BIA.name,
  photo_url: null,
  position: 1,
  points: 22,
  wins: 2,
  losses: 1,
};
const MY_ROW = {
  user_id: ME.id,
  name: ME.name,
  photo_url: null,
  position: 73,
  points: 2,
  wins: 0,
  losses: 1,
};
const TABLE = {
  items: [LEADER],
  next_cursor: null,
  sport: 'padel',
  season: SEASON,
  me: MY_ROW,
  unranked: [],
};

const pageOf = (items: object[]) => ({ items, next_cursor: null });
const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));

describe('the Ranking tab', () => {
  it('keeps your own position in view, also offline, and opens a profile', async () => {
    const server = fakeServer();
    server.on(rankingRoutes.table, TABLE);
    await renderScreen(<RankingScreen />);
    await screen.findByText('You');
    await act(async () => server.goOffline());
    expect(screen.getByHintText('Position 73, 2 points')).toBeOnTheScreen();
    await press('Bia Souza');
    expect(router.push).toHaveBeenCalledWith({
      pathname: '/players/[id]',
      params: { id: BIA.id, sport: 'padel' },
    });
  });

  it('lists friends who have no result, and opens a profile in the season that is shown', async () => {
    fakeServer().on(rankingRoutes.table, ({ query }) => ({
      ...TABLE,
      items: [],
      season: { ...SEASON, active: false },
      unranked: query.scope === 'friends' ? [BIA] : [],
    }));
    await renderScreen(<RankingScreen />);
    fireEvent.press(screen.getByRole('radio', { name: 'Friends' }));
    await press('Bia Souza');
    expect(router.push).toHaveBeenCalledWith({
      pathname: '/players/[id]',
      params: { id: BIA.id, sport: 'padel', season_id: SEASON.id },
    });
  });

  it('says what to do when nobody, or no friend, is ranked', async () => {
    const server = fakeServer();
    server.on(rankingRoutes.table, { ...TABLE, items: [], me: null });
    await renderScreen(<RankingScreen />);
    await screen.findByText('Play a match to join the ranking');
    fireEvent.press(screen.getByRole('radio', { name: 'Friends' }));
    await screen.findByText('No friends yet');
    expect(server.calls(rankingRoutes.table).at(-1)?.query).toMatchObject({
      sport: 'padel',
      scope: 'friends',
    });
  });
});

it("shows a player's record and history, and adds them as a friend", async () => {
  const server = fakeServer();
  const standings = [{ ...LEADER, sport: 'padel', history: [{ at: NOW, points: 22, delta: 22 }] }];
  server.on(rankingRoutes.profile, () => ({
    ...BIA,
    standings,
    is_friend: server.calls(rankingRoutes.addFriend).length > 0,
  }));
  server.on(rankingRoutes.addFriend, { ok: true });
  await renderScreen(<PlayerProfileScreen id={BIA.id}>{null}</PlayerProfileScreen>);
  expect(await screen.findByLabelText('Won: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Points went from 0 to 22/)).toBeOnTheScreen();
  await press('Add friend');
  expect(await screen.findByRole('button', { name: 'Remove friend' })).toBeOnTheScreen();
});

it('warns staff before it opens the next season', async () => {
  const server = fakeServer();
  server.on(rankingRoutes.seasons, pageOf([SEASON]));
  server.on(rankingRoutes.openSeason, SEASON);
  await renderScreen(<SeasonsScreen />, { me: { role: 'staff' } });
  await press('Open the next season');
  expect(screen.getByText(/everyone starts from zero/)).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Winter');
  await press('Open this season');
  await waitFor(() =>
    expect(server.calls(rankingRoutes.openSeason)[0]?.body).toEqual({
      name: 'Winter',
      starts_on: '2027-03-10',
      ends_on: '2028-03-08',
    }),
  );
});
