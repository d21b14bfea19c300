import { memberRoutes } from '@sports-complex/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { ME, NOW, fakeServer, refusal, renderScreen } from '../../test';
import { MemberScreen, MembersScreen } from '.';

const BO = {
  ...ME,
  id: '00000000-0000-4000-8000-0000000000b0',
  name: 'Bo Reis',
  credit_cents: 5000,
  claimed: true,
  no_shows: 2,
  issued_codes: [],
};
const asStaff = { me: { role: 'staff' as const } };
const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));

async function openBo() {
  const server = fakeServer();
  server.on(memberRoutes.read, BO);
  server.on(memberRoutes.bookings, { items: [], next_cursor: null });
  await renderScreen(<MemberScreen id={BO.id} />, asStaff);
  return server;
}

test('finds a member and opens them', async () => {
  const server = fakeServer();
  server.on(memberRoutes.list, ({ query }) => ({ items: query.q === 'zed' ? [] : [BO], next_cursor: null }));
  await renderScreen(<MembersScreen />, asStaff);
  fireEvent.changeText(screen.getByLabelText('Search by name, phone or e-mail'), ' zed ');
  await press('Show everyone');
  await press(/Bo Reis/);
  expect(router.push).toHaveBeenCalledWith(`/admin/members/${BO.id}`);
});

test('a mistyped link is not found, with no retry', async () => {
  fakeServer().on(memberRoutes.read, refusal(400, 'malformed', 'That is not a valid id', { field: 'id' }));
  await renderScreen(<MemberScreen id="zzz" />, asStaff);
  expect(await screen.findByText('Not found')).toBeTruthy();
  expect(screen.queryByText('Try again')).toBeNull();
});

test('shows the code that it issues', async () => {
  const server = await openBo();
  server.on(memberRoutes.issueCode, { code: '482913', expires_at: NOW });
  await press('Issue a code');
  expect(await screen.findByText('482913')).toBeTruthy();
});

test('asks before suspending', async () => {
  const server = await openBo();
  server.on(memberRoutes.update, { ...BO, suspended: true });
  await press('Suspend');
  expect(await screen.findByText('Suspend Bo Reis?')).toBeTruthy();
  expect(server.calls(memberRoutes.update)).toEqual([]);
  await press('Yes, suspend');
  await waitFor(() =>
    expect(server.calls(memberRoutes.update)).toMatchObject([{ body: { suspended: true } }]),
  );
});

test('a correction sends only what changed', async () => {
  const server = await openBo();
  server.on(memberRoutes.update, BO);
  await screen.findByText('2 no-shows');
  await press('Edit name, e-mail or phone');
  fireEvent.changeText(await screen.findByLabelText('Phone · optional'), ' 555 0100 ');
  await press('Save');
  await waitFor(() => expect(server.calls(memberRoutes.update)[0]?.body).toEqual({ phone: '555 0100' }));
});

test('suspends the newest members that stay ticked, and never staff', async () => {
  const server = fakeServer();
  const bots = ['1', '2'].map((number) => ({
    ...BO,
    id: BO.id.replace(/0$/, number),
    name: `Bot ${number}`,
  }));
  server.on(memberRoutes.list, { items: [...bots, BO, { ...BO, ...ME, role: 'staff' }], next_cursor: null });
  server.on(memberRoutes.suspend, { suspended: 2 });
  await renderScreen(<MembersScreen filter="newest" />, asStaff);
  await press('Choose members to suspend');
  await press('Tick all 3 shown');
  fireEvent.press(screen.getByRole('checkbox', { name: /Bo Reis/ }));
  await press('Suspend 2 members');
  await press('Yes, suspend');
  await screen.findByText('2 members suspended');
  expect(server.calls(memberRoutes.suspend)[0]?.body).toEqual({ user_ids: bots.map(({ id }) => id) });
});
