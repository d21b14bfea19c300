import { rankingRoutes } from '@sports-complex/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ME, fakeServer, renderScreen } from '../../test';
import { PlayerPicker } from '.';

const TWINS = [4, 9].map((number) => ({
  id: `00000000-0000-4000-8000-0000000000b${number}`,
  name: 'Bia Souza',
  photo_url: null,
  is_friend: false,
  detail: `Member no. ${number}`,
}));

const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));

async function search(typed: string) {
  const server = fakeServer();
  server.on(rankingRoutes.players, { items: [{ ...TWINS[0], ...ME }, ...TWINS], next_cursor: null });
  const takers = { onPick: jest.fn(), onGuest: jest.fn() };
  await renderScreen(<PlayerPicker label="Partner" excludeIds={[ME.id]} {...takers} />);
  await press('Partner');
  fireEvent.changeText(screen.getByLabelText('Search by name'), typed);
  await waitFor(() => expect(server.calls(rankingRoutes.players).at(-1)?.query.q).toBe(typed.trim()));
  return takers;
}

it('tells namesakes apart, and leaves out those already chosen', async () => {
  const { onPick } = await search(' bia ');
  await screen.findByText('Member no. 4');
  expect(screen.queryByText(ME.name)).toBeNull();
  await press(/Member no. 9/);
  expect(onPick).toHaveBeenCalledWith(TWINS[1]);
});

it('takes a typed name as a guest', async () => {
  const { onGuest } = await search(' Leo ');
  await press('Add Leo as a guest');
  expect(onGuest).toHaveBeenCalledWith('Leo');
});
