import { complexRoutes, paymentRoutes, tillRoutes } from '@sports-complex/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { COMPLEX, ME, NOW, fakeServer, refusal, renderScreen } from '../../test';
import { CreditScreen, MemberMoney, MoneyScreen, OwedCard, PayScreen, TakePayment, useBill } from '.';

const GAME = { booking_id: 'game' };
const ANA = { id: 'ana', name: 'Ana', credit_cents: 8000 };
const BILL = { payment_status: 'none', paid_cents: 0, due_cents: 3600, owner: ANA, payments: [] };
const SHARES = [
  { payer_id: 'ana', name: 'Ana', due_cents: 0 },
  { payer_id: 'bo', name: 'Bo', due_cents: 1200 },
  { payer_id: 'cy', name: 'Cy', due_cents: 1200 },
  { payer_id: 'ana', name: 'Leo (guest)', due_cents: 1200 },
];
const PAYMENT = {
  id: 'payment',
  amount_cents: 1200,
  method: 'card',
  payer_id: null,
  payer_name: null,
  left_cents: 1200,
  refunded_cents: 0,
  to_pay_back_cents: 0,
  reversed: false,
  made_by_name: 'Rita',
  created_at: NOW,
};
const DEBT = {
  type: 'booking',
  id: 'game',
  title: 'Padel 1',
  description: 'Padel 1 on Tue 9 Mar, 18:00–19:00',
  starts_at: '2027-03-09T18:00:00.000Z',
  ends_at: '2027-03-09T19:00:00.000Z',
  price_cents: 4000,
  due_cents: 2500,
  user_id: ME.id,
  name: ME.name,
};

const page = (items, more = {}) => ({ items, next_cursor: null, ...more });
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const bodiesOf = (server, route) => server.calls(route).map(({ body }) => body);

describe('taking money', () => {
  async function openBill(bill = {}, shares = SHARES) {
    const server = fakeServer();
    server.on(tillRoutes.bill, { ...BILL, ...bill });
    server.on(tillRoutes.take, ({ body }) => ({ ...PAYMENT, ...body }));
    await renderScreen(<TakePayment bill={GAME} shares={shares} />);
    return server;
  }

  test('in full is one tap', async () => {
    const server = await openBill();
    await press('Cash');
    expect(await screen.findByText('Took $36 in cash')).toBeOnTheScreen();
    expect(bodiesOf(server, tillRoutes.take)).toEqual([
      { ...GAME, amount_cents: 3600, method: 'cash', payer_id: 'ana' },
    ]);
  });

  test("a share is recorded as its player's", async () => {
    const server = await openBill();
    for (const name of ['A share, $12', 'From Cy', 'Credit']) await press(name);
    await screen.findByText('Took $12 from credit');
    expect(bodiesOf(server, tillRoutes.take)).toMatchObject([{ amount_cents: 1200, payer_id: 'cy' }]);
  });

  test("the last share is its player's too", async () => {
    const server = await openBill({ due_cents: 1200 }, SHARES.slice(0, 2));
    await press('Card');
    await screen.findByText('Took $12 by card');
    expect(bodiesOf(server, tillRoutes.take)).toMatchObject([{ payer_id: 'bo' }]);
  });

  test("a second tap after a lost reply doesn't take the next player's share", async () => {
    function Panel() {
      const hasBoPaid = useBill(GAME).data?.due_cents === 2400;
      return <TakePayment bill={GAME} shares={SHARES.slice(hasBoPaid ? 2 : 1)} />;
    }
    const server = fakeServer();
    server.on(tillRoutes.bill, BILL);
    server.on(tillRoutes.take, () => {
      server.on(tillRoutes.bill, { ...BILL, due_cents: 2400 });
      return refusal(502, 'unexpected', 'Something went wrong.');
    });
    await renderScreen(<Panel />);
    for (const name of ['A share, $12', 'Cash']) await press(name);
    await act(async () => server.push({ type: 'changed', topics: ['money'] }));
    expect(await screen.findByText(/Bo's share is paid/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Cash' })).toBeDisabled();
  });

  test.each([
    ['36,01', 'Only $36 is due'],
    ['1.200', 'Leave the dot out for thousands, or give two decimals'],
  ])('"%s" is stopped at the field', async (typed, message) => {
    const server = await openBill();
    await press('Other');
    fireEvent.changeText(screen.getByLabelText('Amount'), typed);
    await press('Cash');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(server.calls(tillRoutes.take)).toEqual([]);
  });

  test('a walk-in has no credit, and their refund can be paid back but not undone', async () => {
    const refunded = { ...PAYMENT, left_cents: 700, refunded_cents: 500, to_pay_back_cents: 500 };
    const server = await openBill({ owner: null, payments: [refunded] }, []);
    server.on(tillRoutes.payBack, {});
    await press('Pay back $5 by card');
    expect(screen.queryByRole('button', { name: /^(Credit|Undo)/ })).toBeNull();
    await press('Yes, paid back');
    expect(await screen.findByText('Paid back')).toBeOnTheScreen();
  });
});

test("a top-up is read in the complex's currency", async () => {
  const server = fakeServer();
  server.on(complexRoutes.read, { ...COMPLEX, currency: 'IDR' });
  server.on(tillRoutes.debts, page([], { total_cents: 0 }));
  server.on(tillRoutes.ledger, page([]));
  server.on(tillRoutes.topUp, ANA);
  await renderScreen(<MemberMoney member={ANA} />);
  await press('Add credit');
  fireEvent.changeText(screen.getByLabelText('Amount'), 'Rp 1.500.000');
  expect(screen.getByText(/That is IDR.1,500,000\./)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('radio', { name: 'Transfer' }));
  await press('Add this amount');
  await screen.findByText(/Ana now has/);
  expect(bodiesOf(server, tillRoutes.topUp)).toEqual([{ amount_cents: 150_000_000, method: 'transfer' }]);
});

test("a member's debts are listed with their total, and each opens its payment", async () => {
  const server = fakeServer();
  server.on(paymentRoutes.debts, page([DEBT], { total_cents: 2500 }));
  server.on(paymentRoutes.ledger, page([]));
  await renderScreen(<CreditScreen />);
  await screen.findByText('To pay · $25');
  await press(/Padel 1/);
  expect(router.push).toHaveBeenCalledWith('/pay?booking_id=game');
});

test('a member can pay a debt as soon as a top-up covers it', async () => {
  const server = fakeServer();
  server.on(paymentRoutes.bill, { description: DEBT.description, due_cents: 2500, share_due_cents: 0 });
  server.on(paymentRoutes.pay, { status: 'paid' });
  await renderScreen(<PayScreen bill={GAME} />, { me: { credit_cents: 0 } });
  expect(await screen.findByText(/You have \$0 of credit, \$25 too little/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay $25' })).toBeDisabled();

  server.me = { ...server.me, credit_cents: 3000 };
  await act(async () => server.push({ type: 'changed', topics: ['me'] }));
  await screen.findByText('Paying $25 leaves $5 of your $30 of credit.');
  await press('Pay $25');

  await screen.findByText('Paid $25');
  expect(bodiesOf(server, paymentRoutes.pay)).toEqual([{ ...GAME, expected_cents: 2500 }]);
});

test('Home is reminded of a debt only once its day has gone by', async () => {
  const server = fakeServer();
  server.on(paymentRoutes.debts, page([DEBT], { total_cents: 6500 }));
  await renderScreen(<OwedCard />);
  await screen.findByText('$65 to pay');
  server.on(paymentRoutes.debts, page([{ ...DEBT, starts_at: NOW }], { total_cents: 4000 }));
  await act(async () => server.push({ type: 'changed', topics: ['money'] }));
  await waitFor(() => expect(screen.queryByText(/to pay/)).toBeNull());
});

test('the pay screen offers the share and the whole, until nothing is due', async () => {
  const server = fakeServer();
  server.on(paymentRoutes.bill, { description: DEBT.description, due_cents: 3600, share_due_cents: 1200 });
  await renderScreen(<PayScreen bill={GAME} />, { me: { credit_cents: 2000 } });
  expect(await screen.findByRole('button', { name: 'Pay my share · $12' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Pay all · $36' })).toBeDisabled();

  server.on(paymentRoutes.bill, { description: DEBT.description, due_cents: 0, share_due_cents: 0 });
  await act(async () => server.push({ type: 'changed', topics: ['money'] }));
  expect(await screen.findByText('Nothing to pay')).toBeOnTheScreen();
});

test('the Money page asks for the days chosen', async () => {
  const server = fakeServer();
  server.on(tillRoutes.debts, page([], { total_cents: 0 }));
  server.on(tillRoutes.report, {
    taken_cents: { cash: 0, card: 0, transfer: 0, other: 0 },
    taken_for_cents: { bookings: 0, fees: 0, top_ups: 0 },
    staff: [],
    court_use: [{ weekday: 5, hour: 24, booked_minutes: 90, open_minutes: 120 }],
    owed_cents: 0,
    overdue_cents: 0,
    to_pay_back_cents: 0,
    to_pay_back: [],
    credit_held_cents: 0,
  });
  await renderScreen(<MoneyScreen />);
  await press('Last month');
  expect(await screen.findByLabelText('Friday 00:00, 75% full')).toBeOnTheScreen();
  expect(server.calls(tillRoutes.report).at(-1).query).toEqual({ from: '2027-02-01', to: '2027-02-28' });
});
