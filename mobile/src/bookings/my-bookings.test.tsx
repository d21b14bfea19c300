import { bookingRoutes, paymentRoutes } from '@sports-complex/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { queryClient } from '@/api';
import { CourtsScreen } from '@/courts';
import { renderScreen } from '../../test';
import { BOOKING, club } from '../../test/club';
import { BookingsScreen } from '.';

const mockWritten = jest.fn();
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    uri: string;
    write = mockWritten;
    constructor(...parts: string[]) {
      this.uri = parts.join('/');
    }
  },
}));

const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));

async function openWith(changes: Partial<typeof BOOKING>) {
  const { server } = club();
  server.on(bookingRoutes.list, { items: [{ ...BOOKING, ...changes }], next_cursor: null });
  await renderScreen(<BookingsScreen />);
  return server;
}

describe('a booking', () => {
  it('is shared as text', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await openWith({ guests: ['Carla', 'Rui'] });
    await press('Share');
    expect(share).toHaveBeenCalledWith({
      message: 'Padel 1 at Arena Sol: Wed 10 Mar, 18:00–19:00. With Carla, Rui.',
    });
  });

  it('goes to the share sheet as a calendar file', async () => {
    const server = await openWith({});
    server.on(bookingRoutes.calendarFile, { filename: 'padel.ics', ics: 'BEGIN:VCALENDAR' });
    await press('Add to calendar');
    await waitFor(() =>
      expect(shareAsync).toHaveBeenCalledWith(
        'file:///cache/padel.ics',
        expect.objectContaining({ mimeType: 'text/calendar' }),
      ),
    );
    expect(mockWritten).toHaveBeenCalledWith('BEGIN:VCALENDAR');
  });

  it('is cancelled after a question that names the refund', async () => {
    const server = await openWith({
      starts_at: '2027-03-12T18:00:00.000Z',
      ends_at: '2027-03-12T19:00:00.000Z',
      payment_status: 'paid',
    });
    server.on(bookingRoutes.cancel, { ...BOOKING, status: 'cancelled' });
    await press('Cancel booking');
    await screen.findByText(/\$40 returns as credit/);
    await press('Yes, cancel it');
    expect(await screen.findByText('Booking cancelled')).toBeOnTheScreen();
  });

  it('that starts within 12 hours is refused with no promise of a refund', async () => {
    await openWith({ payment_status: 'paid' });
    await press('Cancel booking');
    expect(await screen.findByText(/can't be cancelled. Ask at the desk/)).toBeOnTheScreen();
    expect(screen.queryByText(/returns as credit/)).toBeNull();
  });

  it('that is held says why it could not be paid', async () => {
    const server = await openWith({ status: 'held', hold_expires_at: '2027-03-10T09:10:00.000Z' });
    server.on(paymentRoutes.pay, { status: 'pending', message: 'Ask the desk to add credit.' });
    await press('Pay now');
    expect(await screen.findByText('Ask the desk to add credit.')).toBeVisible();
  });

  it.each([
    ['keeps its 2 hours where they are free', 'Padel 2, 12:00', '14:00'],
    ['shortens to one slot where only that is free', 'Padel 2, 21:00', '22:00'],
  ])('that is moved %s', async (_, cell, end) => {
    const twoHours = { ...BOOKING, ends_at: '2027-03-10T20:00:00.000Z' };
    club().server.on(bookingRoutes.list, { items: [twoHours], next_cursor: null });
    await renderScreen(<CourtsScreen move={BOOKING.id} />);
    await screen.findByLabelText(`${cell}, free, $40`);
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    fireEvent.press(screen.getByLabelText(`${cell}, free, $40`));
    expect(router.push).toHaveBeenCalledWith({
      pathname: '/book',
      params: expect.objectContaining({ move: BOOKING.id, ends_at: `2027-03-10T${end}:00.000Z` }),
    });
  });
});
