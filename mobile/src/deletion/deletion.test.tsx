import { deletionRoutes } from '@sports-complex/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { ME, NOW, fakeServer, renderScreen } from '../../test';
import { DeletionsScreen } from '.';

const REQUEST = {
  id: '00000000-0000-4000-8000-0000000000d0',
  user_id: ME.id,
  status: 'open' as const,
  name: 'Bo Reis',
  email: 'bo@example.com',
  credit_cents: 1000,
  prepaid_cents: 4000,
  days_left: -2,
  created_at: NOW,
};

test('shows the deadline and what to pay out, and deletes once staff agree', async () => {
  const server = fakeServer();
  server.on(deletionRoutes.complete, { ...REQUEST, status: 'done' });
  server.on(deletionRoutes.queue, () => ({
    items: server.calls(deletionRoutes.complete).length > 0 ? [] : [REQUEST],
    next_cursor: null,
  }));
  await renderScreen(<DeletionsScreen />, { me: { role: 'staff' } });
  expect(await screen.findByText('2 days overdue')).toBeTruthy();
  expect(screen.getByText('Pay out $50 first')).toBeTruthy();

  fireEvent.press(screen.getByRole('button', { name: 'Delete data' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Delete for good' }));
  expect(await screen.findByText('No requests waiting')).toBeTruthy();
});
