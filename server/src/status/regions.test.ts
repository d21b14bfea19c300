import { expect, test } from 'vitest';
import { checkDetails } from '../complex/details';
import { listRegions } from './regions';

test('a zone is known by its older name too, and comes with its country and currency', async () => {
  const { time_zones, currencies } = await listRegions();
  expect(time_zones.find(({ aliases }) => aliases.includes('Asia/Calcutta'))).toMatchObject({
    name: 'Asia/Kolkata',
    places: expect.stringContaining('India'),
    currency: 'INR',
  });
  expect(currencies).toContainEqual({ code: 'BRL', name: 'Brazilian Real' });
});

test('every zone on offer is accepted with its currency', async () => {
  for (const { name, currency } of (await listRegions()).time_zones) {
    const details = { name: 'Club', time_zone: name, currency };
    expect(checkDetails(details)).toEqual(details);
  }
});
