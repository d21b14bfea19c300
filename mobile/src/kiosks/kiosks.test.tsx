import { availabilityRoutes, slotsOn } from '@sports-complex/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { COMPLEX, renderScreen } from '../../test';
import { TIMETABLE, club } from '../../test/club';
import { KiosksScreen } from '.';

test('only a free period can be reserved, and it opens Booking Confirm', async () => {
  const [kiosk] = COMPLEX.kiosks;
  club().server.on(availabilityRoutes.kiosks, ({ query }) => ({
    date: query.date!,
    revision: 1,
    slots: slotsOn(TIMETABLE, 'kiosk', query.date!),
    blocks: [],
    kiosks: [{ ...kiosk, statuses: ['booked', 'free'] }],
  }));
  await renderScreen(<KiosksScreen />);
  fireEvent.press(await screen.findByRole('button', { name: /^Reserve/ }));
  expect(screen.getByText('Booked')).toBeVisible();
  expect(router.push).toHaveBeenCalledWith({
    pathname: '/book',
    params: {
      resource_id: kiosk.id,
      starts_at: '2027-03-10T17:00:00.000Z',
      ends_at: '2027-03-10T23:00:00.000Z',
    },
  });
});
