import { renderHook, screen } from '@testing-library/react-native';
import { useLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { setToken } from '@/api';
import { renderScreen } from '../../test';
import { openPendingLink, useKeepPendingLink } from './pending-link';

jest.mock('expo-linking', () => ({ useLinkingURL: jest.fn() }));

function open(url: string, token: string | null) {
  setToken(token);
  jest.mocked(useLinkingURL).mockReturnValue(url);
  renderHook(() => useKeepPendingLink(true));
}

function openedBySigningIn() {
  setToken('fresh');
  openPendingLink();
  openPendingLink();
  return jest.mocked(router.navigate).mock.calls.flat();
}

test.each([
  ['sportscomplex://events/7', ['/events/7']],
  ['sportscomplex:///courts?date=2027-03-12', ['/courts?date=2027-03-12']],
  ['http://192.168.1.20:3000/bookings', ['/bookings']],
  ['https://arena.example.com//other.example.com', ['/other.example.com']],
  ['https://arena.example.com/', []],
  ['sportscomplex://expo-development-client/?url=http%3A%2F%2F192.168.1.20%3A8081', []],
  ['https://arena.example.com/code?email=ana', []],
])('signing in from %s opens %j, once', (url, opened) => {
  open(url, null);
  expect(openedBySigningIn()).toEqual(opened);
});

test('a link outlasts a session that turns out to have ended', () => {
  open('sportscomplex://events/7', 'expired');
  openPendingLink();
  expect(router.navigate).not.toHaveBeenCalled();
  expect(openedBySigningIn()).toEqual(['/events/7']);
});

test('a link opened in a good session is not kept for the next member', async () => {
  open('sportscomplex://events/7', 'test-token');
  await renderScreen(null);
  screen.unmount();
  expect(openedBySigningIn()).toEqual([]);
});
