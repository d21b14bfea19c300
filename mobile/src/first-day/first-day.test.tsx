import { firstDayRoutes } from '@sports-complex/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { fakeServer, renderScreen } from '../../test';
import { drawPoster } from './poster';
import { FirstDayScreen, PosterScreen } from '.';

const STAFF = { me: { role: 'staff' } } as const;

test('ticks what is done, does not count a plain HTTP address, and leads to the rest', async () => {
  fakeServer().on(firstDayRoutes.read, { done: ['courts'], is_new: true, public_url: null });
  await renderScreen(<FirstDayScreen />, STAFF);
  await screen.findByText('1 of 7 done');
  expect(screen.getByRole('button', { name: /^To do: How phones reach it/ })).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: /^To do: Members/ }));
  expect(router.push).toHaveBeenCalledWith('/admin/members/import');
});

test('the poster carries the public address', async () => {
  fakeServer().on(firstDayRoutes.read, {
    done: ['phones'],
    is_new: true,
    public_url: 'https://arena.example',
  });
  await renderScreen(<PosterScreen />, STAFF);
  expect(await screen.findByLabelText('A poster with a QR code of https://arena.example')).toBeTruthy();
});

test("the complex's name stays text on the poster", () => {
  expect(drawPoster('<b>Sun & Sand', 'https://arena.example')).toContain('>&#60;b&#62;Sun &#38; Sand</text>');
});
