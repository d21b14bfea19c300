import { accountRoutes, notificationRoutes } from '@sports-complex/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { asOneAction, call, queryClient, setServerAddress, usePagedQuery, useWrite } from '@/api';
import { Button, QueryState } from '@/components/ui';
import { fakeServer, refusal, renderScreen } from '../../test';
import { gate } from '../../test/club';

const NOTHING = { items: [], next_cursor: null };
const rename = (name: string) => call(accountRoutes.updateMe, { body: { name } });

describe('retry keys', () => {
  let server: ReturnType<typeof fakeServer>;
  /** The keys that were sent, numbered by their first use. */
  function keys() {
    const sent = server.calls(accountRoutes.updateMe).map(({ headers }) => headers['idempotency-key']);
    return sent.map((key) => [...new Set(sent)].indexOf(key) + 1);
  }
  async function renameInVain(name: string) {
    server.repliesToLose = 1;
    await expect(rename(name)).rejects.toThrow("Can't reach the server");
  }

  beforeEach(() => {
    server = fakeServer();
    setServerAddress('http://complex.test');
  });

  test('a retry keeps its key, and the same write after an answer gets a new one', async () => {
    await renameInVain('Ana');
    await rename('Ana');
    await rename('Ana');
    expect(keys()).toEqual([1, 1, 2]);
  });

  test('a correction is another write, and so is going back to the first', async () => {
    await renameInVain('Ana');
    await rename('Bia');
    await rename('Ana');
    expect(keys()).toEqual([1, 2, 3]);
  });

  test('a failure of the server keeps the key, and a refusal ends it', async () => {
    for (const status of [503, 422, 422]) {
      server.on(accountRoutes.updateMe, refusal(status, 'no', 'No.'));
      await expect(rename('Ana')).rejects.toThrow('No.');
    }
    expect(keys()).toEqual([1, 1, 2]);
  });

  test('an action of two writes repeats neither when the second reply is lost', async () => {
    const act = (repliesToLose: number) =>
      asOneAction(async () => {
        await rename('Ana');
        server.repliesToLose = repliesToLose;
        await rename('Bia');
      });
    await expect(act(1)).rejects.toThrow();
    await act(0);
    expect(keys()).toEqual([1, 2, 1, 2]);
  });
});

function ListAndButton() {
  const list = usePagedQuery(['notifications', 'list'], () => call(notificationRoutes.list));
  const write = useWrite(() => rename('Ana'), { outdates: ['notifications'], success: 'Saved' });
  return (
    <>
      <QueryState query={list} empty={{ icon: 'add', title: 'None yet' }}>
        {() => null}
      </QueryState>
      <Button label="Add" loading={write.isPending} onPress={() => write.mutate()} />
    </>
  );
}

test('until a write shows, its button stays busy and its list is not called empty', async () => {
  const server = fakeServer();
  server.on(notificationRoutes.list, NOTHING);
  await renderScreen(<ListAndButton />);
  await screen.findByText('None yet');
  const slowLink = gate();
  server.on(notificationRoutes.list, () => slowLink.opened.then(() => NOTHING));
  // The socket's news often comes before the reply.
  server.push({ type: 'changed', topics: ['notifications'] });
  await waitFor(() => expect(queryClient.isFetching()).toBe(1));
  fireEvent.press(screen.getByRole('button', { name: 'Add' }));
  await screen.findByText('Saved');
  await screen.findByLabelText('Loading');
  expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();

  await slowLink.open();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Add' })).toBeEnabled());
  expect(screen.getByText('None yet')).toBeVisible();
});
