import { availabilityRoutes, challengeRoutes, rankingRoutes } from '@sports-complex/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { COMPLEX, ME, fakeServer, refusal, renderScreen } from '../../test';
import { ChallengeComposeScreen, ChallengeScreen, OpenChallenges } from '.';

const BIA = { id: '00000000-0000-4000-8000-0000000000b1', name: 'Bia Souza', photo_url: null };
const CHALLENGE = {
  id: '00000000-0000-4000-8000-0000000000f1',
  from_id: BIA.id,
  to_id: ME.id,
  from: BIA,
  to: ME,
  sport: 'padel',
  proposed_start: '2027-03-10T11:00:00.000Z',
  court_name: null,
  message: 'Rematch?',
  status: 'sent',
  withdrawn: false,
  expires_at: '2027-03-10T11:00:00.000Z',
  booking_id: null,
};

const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));

const slotAt = (date: string, hour: number) => ({
  starts_at: `${date}T${hour}:00:00.000Z`,
  ends_at: `${date}T${hour + 1}:00:00.000Z`,
  time: `${hour}:00`,
});

/** Every court is booked at 10:00, and only the first is free at 11:00. */
async function compose(linked = {}) {
  const server = fakeServer();
  server.on(rankingRoutes.profile, { ...BIA, is_friend: false, standings: [] });
  server.on(availabilityRoutes.courts, ({ query }) => ({
    date: query.date,
    revision: 1,
    blocks: [],
    slots: [10, 11].map((hour) => slotAt(String(query.date), hour)),
    courts: COMPLEX.courts.map((court, index) => ({
      ...court,
      statuses: ['booked', index === 0 ? 'free' : 'held'],
    })),
  }));
  server.on(challengeRoutes.send, CHALLENGE);
  await renderScreen(<ChallengeComposeScreen to={BIA.id} {...linked} />);
  await screen.findByRole('radio', { name: '11:00' });
  return server;
}

describe('Challenge Compose', () => {
  it('offers only free slots and courts, says that nothing is held, and sends', async () => {
    const server = await compose();
    fireEvent.press(screen.getByRole('radio', { name: '11:00' }));
    expect(screen.queryByRole('radio', { name: '10:00' })).toBeNull();
    expect(screen.queryByRole('radio', { name: 'Padel 2' })).toBeNull();
    expect(screen.getByText('The slot is not held')).toBeOnTheScreen();
    fireEvent.changeText(screen.getByLabelText('Message (optional)'), 'Rematch?');
    await press('Send challenge');
    await waitFor(() => expect(router.replace).toHaveBeenCalledWith(`/challenges/${CHALLENGE.id}`));
    expect(server.calls(challengeRoutes.send)[0]?.body).toEqual({
      to_id: BIA.id,
      sport: 'padel',
      proposed_start: CHALLENGE.proposed_start,
      max_price_cents: 4000,
      message: 'Rematch?',
    });
  });

  it('opens on the day and time of its address', async () => {
    await compose({ sport: 'padel', startsAt: '2027-03-12T11:00:00.000Z' });
    expect(await screen.findByText(/^Fri 12 Mar, 11:00–12:00\sYou pay \$40/)).toBeOnTheScreen();
  });

  it('drops a slot that someone takes meanwhile', async () => {
    const server = await compose({ startsAt: CHALLENGE.proposed_start });
    const place = { ...slotAt('2027-03-10', 11), resource_id: COMPLEX.courts[0]!.id };
    await act(async () => server.push({ type: 'slot.changed', ...place, status: 'booked', revision: 2 }));
    await screen.findByText(/^The slot you chose is not free/);
    expect(screen.getByRole('button', { name: 'Send challenge' })).toBeDisabled();
  });
});

it('lists a challenge to answer on Home', async () => {
  fakeServer().on(challengeRoutes.open, { items: [CHALLENGE], next_cursor: null });
  await renderScreen(<OpenChallenges />);
  await press('Bia Souza challenged you');
  expect(screen.getByText('Your turn to answer')).toBeOnTheScreen();
  expect(router.push).toHaveBeenCalledWith(`/challenges/${CHALLENGE.id}`);
});

it('shows why accepting failed, and leaves the challenge to decline', async () => {
  const server = fakeServer();
  const declined = { ...CHALLENGE, status: 'declined' };
  server.on(challengeRoutes.read, () =>
    server.calls(challengeRoutes.decline).length > 0 ? declined : CHALLENGE,
  );
  server.on(challengeRoutes.accept, () =>
    refusal(409, 'slot_taken', 'Every court is now taken at that time.'),
  );
  server.on(challengeRoutes.decline, declined);
  await renderScreen(<ChallengeScreen id={CHALLENGE.id} />);
  await press('Accept');
  await screen.findByText('Every court is now taken at that time.');
  await press('Decline');
  await press('Decline challenge');
  expect(await screen.findByText('Declined')).toBeOnTheScreen();
});
