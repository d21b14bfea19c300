import { DONE, upkeepRoutes } from '@sports-complex/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ME, NOW, fakeServer, renderScreen } from '../../test';
import { UpkeepScreen } from '.';

const UNSENT = {
  number: 7,
  user_id: ME.id,
  name: 'Bo Reis',
  phone: '555 0100',
  text: 'The desk cancelled Padel 1.',
  fault: '550 No mailbox',
  will_retry: false,
};

test('lists whom mail did not reach, and drops only the mail that it showed', async () => {
  const server = fakeServer();
  server.on(upkeepRoutes.read, {
    mail: { is_on: true, trouble: null, unsent_count: 1, unsent: [UNSENT] },
    backups: { is_on: true, trouble: { fault: 'No space left', since: NOW }, last_at: null },
  });
  server.on(upkeepRoutes.dismissMail, DONE);
  await renderScreen(<UpkeepScreen />, { me: { role: 'staff' } });
  for (const text of ['Backups are failing', 'No space left', '555 0100', 'Given up'])
    expect(await screen.findByText(text)).toBeTruthy();

  fireEvent.press(screen.getByRole('button', { name: 'Clear the list' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Drop' }));
  await waitFor(() =>
    expect(server.calls(upkeepRoutes.dismissMail)).toMatchObject([{ body: { numbers: [7] } }]),
  );
});
