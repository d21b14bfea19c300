import { deletionRoutes, firstDayRoutes } from '@sports-complex/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { router, usePathname } from 'expo-router';
import { ME, NOW, fakeServer, renderScreen } from '../../test';
import { AdminMenuScreen, SideMenu } from '.';

const STAFF = { me: { role: 'staff' } } as const;

function withOneDeletionRequest() {
  const owed = { credit_cents: 0, prepaid_cents: 0 };
  const server = fakeServer();
  server.on(firstDayRoutes.read, { done: ['courts', 'hours'], is_new: false, public_url: null });
  server.on(deletionRoutes.queue, {
    items: [{ ...ME, ...owed, user_id: ME.id, status: 'open', days_left: 30, created_at: NOW }],
    next_cursor: null,
  });
}

test('points a new complex to the steps that are left', async () => {
  fakeServer().on(firstDayRoutes.read, {
    done: ['courts', 'hours', 'phones'],
    is_new: true,
    public_url: 'https://arena.example',
  });
  await renderScreen(<AdminMenuScreen />, STAFF);
  fireEvent.press(await screen.findByRole('button', { name: '4 steps left' }));
  expect(router.push).toHaveBeenCalledWith('/admin/first-day');
});

test('shows how many wait in a queue', async () => {
  withOneDeletionRequest();
  await renderScreen(<AdminMenuScreen />, STAFF);
  expect(await screen.findByRole('button', { name: '1 waiting' })).toHaveTextContent(/Deletion requests/);
  expect(screen.queryByText('Finish setting up')).toBeNull();
});

test.each([
  ['/admin/desk', 'Members, 1 waiting'],
  [`/admin/members/${ME.id}`, 'Deletion requests, 1 waiting'],
])('at %s the side menu says "%s"', async (pathname, name) => {
  withOneDeletionRequest();
  jest.mocked(usePathname).mockReturnValue(pathname);
  await renderScreen(<SideMenu />, STAFF);
  expect(await screen.findByRole('link', { name })).toBeTruthy();
});
