import { accountRoutes, statusRoutes } from '@sports-complex/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { setServerAddress, setToken } from '@/api';
import { CodeScreen, PasswordPrompt, SetUpScreen, SignInScreen, SignUpScreen } from '@/auth';
import { Text } from '@/components/ui';
import { ME, fakeServer, launch, refusal } from '../../test';
import { parseServerAddress } from './server-address';

async function type(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

async function press(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

beforeEach(() => {
  setToken(null);
  setServerAddress('http://complex.test');
});

test.each([
  [' 192.168.1.20:3000 ', 'http://192.168.1.20:3000'],
  ['Arena.example.com', 'https://arena.example.com'],
  ['http://arena.example.com/courts', 'http://arena.example.com'],
  ['desk.local:3000/', 'http://desk.local:3000'],
  ['two words', null],
  ['', null],
])('the server address "%s" means %s', (typed, origin) => {
  expect(parseServerAddress(typed)).toBe(origin);
});

test('a phone finds its server, shows a wrong password beside the field, then signs in', async () => {
  const server = fakeServer();
  server.on(accountRoutes.logIn, ({ body }) =>
    body.password === 'correct horse'
      ? { token: 'fresh', user: ME }
      : refusal(401, 'wrong_password', 'Wrong e-mail or password.', { field: 'password' }),
  );
  setServerAddress('');
  launch({ signedOut: <SignInScreen />, signedIn: <Text>Home</Text> });
  await type('Server address', 'complex.test');
  await press('Connect');

  await type('E-mail', ' ANA@example.com ');
  await type('Password', 'guess');
  await press('Sign in');
  expect(await screen.findByText('Wrong e-mail or password.')).toBeVisible();
  await type('Password', 'correct horse');
  await press('Sign in');
  expect(await screen.findByText('Home')).toBeVisible();
  expect(server.calls(accountRoutes.logIn)[1]?.body.email).toBe('ana@example.com');
});

test('a code for a new address asks for a name, and a cleared password is explained', async () => {
  const server = fakeServer();
  server.on(accountRoutes.requestCode, { sent: true, message: 'Check your e-mail.' });
  server.on(accountRoutes.verifyCode, ({ body }) =>
    body.name
      ? { token: 'fresh', user: ME, password_cleared: true }
      : refusal(422, 'name_required', 'Give your name.'),
  );
  launch({ signedOut: <CodeScreen email={ME.email} />, signedIn: <PasswordPrompt /> });
  await press('Send me a code');
  await type('Code', '123456');
  await type('Name', 'Ana Lima');
  await press('Sign up');
  expect(await screen.findByText(/its old password has ended/)).toBeVisible();
  expect(server.calls(accountRoutes.verifyCode)[1]?.body).toEqual({
    email: ME.email,
    code: '123456',
    name: 'Ana Lima',
  });
});

test('a wrong code empties its boxes, and a new one is promised only if it was sent', async () => {
  const server = fakeServer();
  server.on(accountRoutes.requestCode, { sent: true, message: 'Check your e-mail.' });
  server.on(accountRoutes.verifyCode, refusal(401, 'wrong_code', 'That code is wrong.', { field: 'code' }));
  launch({ signedOut: <CodeScreen email={ME.email} /> });
  await press('Send me a code');
  await type('Code', '123 456');
  expect(await screen.findByText('That code is wrong.')).toBeVisible();
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Code')).toHaveStyle({ fontSize: 16 });

  server.on(accountRoutes.requestCode, { sent: false, message: 'The e-mail could not be sent.' });
  await press('Send a new code');
  expect(await screen.findByText('The e-mail could not be sent.')).toBeOnTheScreen();
  expect(screen.queryByText('A new code is on its way')).toBeNull();
});

describe('signing up with an address that is taken', () => {
  async function signUp(logIn: object) {
    const server = fakeServer();
    server.on(accountRoutes.signUp, refusal(409, 'email_taken', 'Use a code.', { field: 'email' }));
    server.on(accountRoutes.logIn, logIn);
    launch({ signedOut: <SignUpScreen />, signedIn: <Text>Home</Text> });
    await type('Name', ME.name);
    await type('E-mail', ME.email);
    await type('Password', 'correct horse');
    await press('Sign up');
  }

  test('signs in if the password is its own, as after a lost reply', async () => {
    await signUp({ token: 'fresh', user: ME });
    expect(await screen.findByText('Home')).toBeVisible();
  });

  test('otherwise leads to a code', async () => {
    await signUp(refusal(401, 'wrong_password', 'Wrong.'));
    expect(await screen.findByText('Use a code.')).toBeVisible();
    await press('Sign in with a code');
    expect(router.push).toHaveBeenCalledWith({ pathname: '/code', params: { email: ME.email } });
  });
});

test("set-up starts from the device's zone and its currency, and finds others by search", async () => {
  const server = fakeServer();
  const here = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  server.on(statusRoutes.regions, {
    time_zones: [
      { name: 'Asia/Kolkata', places: 'India: Mumbai', aliases: [here], currency: 'INR' },
      { name: 'America/Sao_Paulo', places: 'Brazil: São Paulo, Brasília', aliases: [], currency: 'BRL' },
    ],
    currencies: [
      { code: 'BRL', name: 'Brazilian Real' },
      { code: 'INR', name: 'Indian Rupee' },
    ],
  });
  launch({ signedOut: <SetUpScreen /> });
  await screen.findByRole('button', { name: 'Currency: INR, Indian Rupee' });
  await press('Time zone: Asia/Kolkata, India: Mumbai');
  await type('Search', ' brasilia ');
  await press(/America\/Sao Paulo/);
  await press('Currency: BRL, Brazilian Real');
  await type('Search', 'rupee');
  await press(/INR/);
  expect(screen.getByRole('button', { name: /^Time zone: America\/Sao Paulo/ })).toBeVisible();
  expect(screen.getByRole('button', { name: /^Currency: INR/ })).toBeVisible();
});
