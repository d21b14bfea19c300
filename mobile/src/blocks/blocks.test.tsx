import { type BlockSeries, blockRoutes } from '@sports-complex/contract';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { COMPLEX, ME, fakeServer, renderScreen } from '../../test';
import { BlocksScreen } from '.';

const CLASS: BlockSeries = {
  id: ME.id,
  reason: 'Junior class',
  resource_ids: [COMPLEX.courts[1].id],
  starts_at: '2027-03-11T17:00:00.000Z',
  ends_at: '2027-03-11T18:00:00.000Z',
  last_starts_at: '2027-06-24T17:00:00.000Z',
  last_ends_at: '2027-06-24T17:00:00.000Z',
};
const HOLIDAY: BlockSeries = {
  id: COMPLEX.kiosks[0].id,
  reason: 'Holiday',
  resource_ids: [...COMPLEX.courts, ...COMPLEX.kiosks].map(({ id }) => id),
  starts_at: '2027-03-26T00:00:00.000Z',
  ends_at: '2027-03-29T00:00:00.000Z',
  last_starts_at: '2027-03-26T00:00:00.000Z',
  last_ends_at: '2027-03-26T00:00:00.000Z',
};

const press = async (name: string) => fireEventAsync.press(await screen.findByRole('button', { name }));

test('lists a weekly class and a holiday once each, and lifts all or part of one', async () => {
  const server = fakeServer();
  server.on(blockRoutes.list, { items: [CLASS, HOLIDAY], next_cursor: null });
  server.on(blockRoutes.lift, { ok: true });
  await renderScreen(<BlocksScreen />, { me: { role: 'staff' } });
  expect(await screen.findByText('Padel 2 Thu 11 Mar, 17:00–18:00')).toBeTruthy();
  expect(screen.getByText('All courts, Kiosk 1 Fri 26 Mar to Sun 28 Mar, all day')).toBeTruthy();

  await press('Holiday');
  await press('Lift a part at the desk');
  expect(router.push).toHaveBeenCalledWith('/admin/desk?date=2027-03-26');

  await press('Weekly until Thu 24 Jun');
  await press('Lift all of it');
  await screen.findAllByText('Block lifted');
  expect(server.calls(blockRoutes.lift)).toMatchObject([{ params: { id: CLASS.id } }]);
});
