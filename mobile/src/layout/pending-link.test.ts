import { renderHook } from '@testing-library/react-native';
import { useLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { setToken } from '@/api';
import { openPendingLink, useKeepPendingLink } from './pending-link';

jest.mock('expo-linking', () => ({ useLinkingURL: jest.fn() }));

function openedAfter(url: string, token: string | null) {
  setToken(token);
  jest.mocked(useLinkingURL).mockReturnValue(url);
  renderHook(() => useKeepPendingLink(true));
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
  ['https://arena.example.com/code?email=ana', []],
])('signing in from %s opens %j, once', (url, opened) => {
  expect(openedAfter(url, null)).toEqual(opened);
});

test('a link opened while signed in is not kept for the next member', () => {
  expect(openedAfter('sportscomplex://events/7', 'token')).toEqual([]);
});
