import {
  ASSISTANT_TIMEOUT,
  type ChatCard,
  assistantRoutes,
  availabilityRoutes,
  bookingRoutes,
} from '@sports-complex/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { COMPLEX, NOW, fakeServer, renderScreen } from '../../test';
import { ChatScreen } from '.';
import { removeOutgoing, useOutbox } from './outbox';

const court = COMPLEX.courts[0]!;
const span = { starts_at: '2027-03-11T18:00:00.000Z', ends_at: '2027-03-11T19:00:00.000Z' };
const place = { resource_id: court.id, ...span };
const card: ChatCard = { type: 'book_court', label: 'Book Padel 1, 18:00', price_cents: 4000, ...place };
const NOTHING = { items: [], next_cursor: null };

async function openChat() {
  const server = fakeServer();
  server.on(assistantRoutes.thread, NOTHING);
  server.on(bookingRoutes.list, NOTHING);
  server.on(availabilityRoutes.courts, {
    date: '2027-03-11',
    revision: 1,
    slots: [{ ...span, time: '18:00' }],
    blocks: [],
    courts: [{ ...court, statuses: ['free'] }],
  });
  await renderScreen(<ChatScreen />);
  await screen.findByText('How can I help?');
  const reply = () =>
    server.push({
      type: 'chat.reply',
      id: 'reply',
      reply_to: server.sent[0]!.id!,
      text: 'One slot is free.',
      cards: [card],
      understood: null,
      prompts: ['Later'],
      created_at: NOW,
    });
  return { server, reply };
}

function type(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

function send(text: string) {
  type(text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

afterEach(() => act(() => useOutbox.getState().messages.forEach(({ id }) => removeOutgoing(id))));

it('shows a reply whose card opens the confirm screen, until its slot is taken', async () => {
  const { server, reply } = await openChat();
  send('padel tomorrow');
  expect(screen.getByLabelText('The assistant is typing')).toBeTruthy();
  await waitFor(() => expect(server.sent).toHaveLength(1));
  reply();
  fireEvent.press(await screen.findByRole('button', { name: /^Book Padel 1, 18:00/ }));
  expect(router.navigate).toHaveBeenCalledWith({ pathname: '/book', params: place });
  expect(screen.queryByLabelText('The assistant is typing')).toBeNull();

  server.push({ type: 'slot.changed', status: 'booked', revision: 2, ...place });
  expect(await screen.findByText('Just taken · see others')).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: 'Later' }));
  await waitFor(() => expect(server.sent[1]).toMatchObject({ type: 'chat.message', text: 'Later' }));
});

it('gives up after 20 s, and retries under the same id', async () => {
  const { server } = await openChat();
  const timers = jest.spyOn(globalThis, 'setTimeout');
  send('padel tomorrow');
  const [giveUp] = timers.mock.calls.find(([, delay]) => delay === ASSISTANT_TIMEOUT)!;
  timers.mockRestore();
  act(() => giveUp());
  expect(screen.getByText('Assistant unavailable, try again')).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await waitFor(() => expect(server.sent).toHaveLength(2));
  expect(server.sent[1]).toEqual(server.sent[0]);
  expect(screen.getAllByText('padel tomorrow')).toHaveLength(1);
});

it('sends an awaited message again after a reconnect, and shows a refusal', async () => {
  const { server } = await openChat();
  send('padel tomorrow');
  server.push({ type: 'ready' });
  await waitFor(() => expect(server.sent).toHaveLength(2));
  expect(server.sent[1]).toEqual(server.sent[0]);
  server.push({ type: 'error', code: 'too_often', message: 'Wait a minute.', reply_to: server.sent[0]!.id });
  expect(await screen.findByText('Wait a minute.')).toBeTruthy();
});

it('keeps an overlong message, says why, and sends nothing offline', async () => {
  const { server } = await openChat();
  send('x'.repeat(501));
  expect(screen.getByText('A message can have at most 500 characters')).toBeTruthy();
  type('hello');
  server.goOffline();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled());
  fireEvent(screen.getByLabelText('Message'), 'submitEditing');
  expect(screen.getByDisplayValue('hello')).toBeTruthy();
  expect(useOutbox.getState().messages).toEqual([]);
});
