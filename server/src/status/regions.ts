import type { Regions } from '@sports-complex/contract';

const UTC = {
  name: 'UTC',
  places: 'Coordinated Universal Time',
  aliases: ['UTC', 'Etc/UTC'],
  currency: 'USD',
};

/** The tables are loaded on demand, since most runs of the server never need them. */
export async function listRegions(): Promise<Regions> {
  const { getTimeZones } = await import('@vvo/tzdb');
  const currencyOf: Record<string, string> = (await import('country-to-currency')).default;
  const names = new Intl.DisplayNames('en', { type: 'currency' });
  const inUse = new Set(Object.values(currencyOf));
  const codes = Intl.supportedValuesOf('currency').filter((code) => inUse.has(code));
  const zones = getTimeZones().map(({ name, countryName, countryCode, mainCities, group }) => ({
    name,
    places: `${countryName}: ${mainCities.join(', ')}`,
    aliases: group,
    currency: codes.find((code) => code === currencyOf[countryCode]) ?? UTC.currency,
  }));
  return {
    time_zones: [...zones, UTC].sort((a, b) => a.name.localeCompare(b.name)),
    currencies: codes.map((code) => ({ code, name: names.of(code) ?? code })),
  };
}
