import { availabilityRoutes, complexRoutes } from '@sports-complex/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { clearChangeLog } from '@/availability/change-log';
import { remember, usePreferences } from '@/lib/preferences';
import { COMPLEX, renderScreen } from '../../test';
import { club, freeGrid } from '../../test/club';
import { CourtsScreen } from '.';

const cell = (name: string) => screen.findByLabelText(new RegExp(`^${name}`));
const highlights = () => screen.queryAllByTestId('highlight');

beforeEach(() => {
  clearChangeLog();
  remember({ sport: null, range: null });
});

it('highlights the one cell that changes, and none for a change of day', async () => {
  const { announce } = club();
  await renderScreen(<CourtsScreen />);
  await cell('Padel 1, 18:00, free');
  expect(highlights()).toHaveLength(0);

  await announce('booked');
  expect(await cell('Padel 1, 18:00, booked')).toContainElement(screen.getByTestId('highlight'));

  fireEvent.press(screen.getByRole('tab', { name: 'Thu 11 Mar' }));
  await cell('Padel 1, 18:00, free');
  expect(highlights()).toHaveLength(0);
});

it('filters by sport and time with no call, and remembers both', async () => {
  const { server } = club();
  const tennis = {
    ...COMPLEX.courts[0],
    id: '00000000-0000-4000-8000-0000000000c9',
    name: 'Clay',
    sport: 'tennis' as const,
  };
  server.on(complexRoutes.read, { ...COMPLEX, courts: [...COMPLEX.courts, tennis] });
  const asked: string[] = [];
  server.on(availabilityRoutes.courts, ({ query }) => {
    asked.push(query.date!);
    const grid = freeGrid(query.date!);
    return { ...grid, courts: [...grid.courts, { ...grid.courts[0], ...tennis }] };
  });
  await renderScreen(<CourtsScreen date="2027-03-11" />);
  await cell('Padel 1, 12:00');
  await waitFor(() => expect(new Set(asked).size).toBe(15));
  const calls = asked.length;

  fireEvent.press(screen.getByText('Tennis'));
  fireEvent.press(screen.getByLabelText('Time range: Any time'));
  fireEvent.press(screen.getByText('Evening'));
  expect(screen.getByLabelText(/^Clay, 17:00/)).toBeTruthy();
  expect(screen.queryByLabelText(/^Clay, 16:00/)).toBeNull();
  expect(screen.queryByLabelText(/^Padel 1/)).toBeNull();
  expect(usePreferences.getState()).toMatchObject({ sport: 'tennis', range: { from: 17 } });
  expect(asked).toHaveLength(calls);
});
