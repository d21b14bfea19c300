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
  issued_codes: [],
};
const asStaff = { me: { role: 'staff' as const } };
const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));

async function openBo() {
  const server = fakeServer();
  server.on(memberRoutes.read, BO);
  server.on(memberRoutes.ledger, { items: [], next_cursor: null });
  await renderScreen(<MemberScreen id={BO.id} />, asStaff);
  return server;
}

test('finds a member and opens them', async () => {
  const server = fakeServer();
  server.on(memberRoutes.list, ({ query }) => ({ items: query.q === 'zed' ? [] : [BO], next_cursor: null }));
  await renderScreen(<MembersScreen />, asStaff);
  fireEvent.changeText(screen.getByLabelText('Search by name or e-mail'), ' zed ');
  await press('Show everyone');
  await press(/Bo Reis/);
  expect(router.push).toHaveBeenCalledWith(`/admin/members/${BO.id}`);
});

test('takes credit off as typed, and shows a refusal beside the amount', async () => {
  const server = await openBo();
  server.on(memberRoutes.changeCredit, () =>
    refusal(422, 'not_enough_credit', 'The balance is $50.', { field: 'amount_cents' }),
  );
  await press('Take off');
  fireEvent.changeText(await screen.findByLabelText('Amount'), '60,50');
  await press('Take off this amount');
  expect(await screen.findByText('The balance is $50.')).toBeTruthy();
  expect(server.calls(memberRoutes.changeCredit)).toMatchObject([{ body: { amount_cents: -6050 } }]);
});

test('a second try at adding credit carries the key of the first', async () => {
  const server = await openBo();
  server.on(memberRoutes.changeCredit, refusal(503, 'unavailable', 'Try again.'));
  await press('Add credit');
  fireEvent.changeText(await screen.findByLabelText('Amount'), '40');
  await press('Add this amount');
  await screen.findByText('Try again.');
  await press('Add this amount');
  await waitFor(() => expect(server.calls(memberRoutes.changeCredit)).toHaveLength(2));
  const [first, second] = server
    .calls(memberRoutes.changeCredit)
    .map(({ headers }) => headers['idempotency-key']);
  expect(first).toHaveLength(36);
  expect(second).toBe(first);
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
