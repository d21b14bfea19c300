import { complexRoutes, deletionRoutes } from '@sports-complex/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { COMPLEX, ME, NOW, fakeServer, renderScreen } from '../../test';
import { AdminMenuScreen } from '.';

const STAFF = { me: { role: 'staff' } } as const;

test('says what a new complex still needs', async () => {
  fakeServer().on(complexRoutes.read, { ...COMPLEX, hours: [] });
  await renderScreen(<AdminMenuScreen />, STAFF);
  expect(screen.queryByText('Add a court')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Set opening hours' }));
  expect(router.push).toHaveBeenCalledWith('/admin/hours');
});

test('shows how many wait in a queue', async () => {
  const owed = { credit_cents: 0, prepaid_cents: 0 };
  fakeServer().on(deletionRoutes.queue, {
    items: [{ ...ME, ...owed, user_id: ME.id, status: 'open', days_left: 30, created_at: NOW }],
    next_cursor: null,
  });
  await renderScreen(<AdminMenuScreen />, STAFF);
  expect(await screen.findByRole('button', { name: '1 waiting' })).toHaveTextContent(/Deletion requests/);
  expect(screen.queryByText('No court can be booked yet')).toBeNull();
});
