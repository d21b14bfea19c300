import { DAY, HOUR } from '@sports-complex/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { START, useServer } from '../../test/server';
import { watchForLeaps } from './clock-leaps';

const server = useServer({ env: { LOG_LEVEL: 'silent' } });
const setDay = (day) => server.clock.set(Date.parse(START) + day * DAY, { frozen: true });

test('a clock that leaps a month is doubted, also after a restart, until it is put right or an hour has passed', async () => {
  const believedAtStartOn = (day) => (setDay(day), watchForLeaps(server.services)());
  expect(await believedAtStartOn(0)).toBe(true);
  expect(await believedAtStartOn(31)).toBe(false);
  expect(await believedAtStartOn(31)).toBe(false);
  expect(await believedAtStartOn(5)).toBe(true);

  setDay(60);
  const isBelieved = watchForLeaps(server.services);
  expect(await isBelieved()).toBe(false);
  const later = performance.now() + HOUR;
  onTestFinished(vi.spyOn(performance, 'now').mockReturnValue(later).mockRestore);
  expect(await isBelieved()).toBe(true);
  expect(await believedAtStartOn(60)).toBe(true);
});
