import type { ComplexDetails } from '@sports-complex/contract';
import { malformed } from '../core/errors';
import { zoneNamed } from './calendar';

/** `fieldPrefix` is where the details stand in the request. */
export function checkDetails(
  { name, time_zone, currency }: ComplexDetails,
  fieldPrefix = '',
): ComplexDetails {
  if (!Intl.supportedValuesOf('currency').includes(currency)) {
    throw malformed(
      `"${currency}" is not a currency code. Use one such as USD, EUR or BRL.`,
      `${fieldPrefix}currency`,
    );
  }
  const zone = zoneNamed(time_zone);
  if (!zone) {
    throw malformed(
      `"${time_zone}" is not a time zone. Use a name such as Europe/Lisbon.`,
      `${fieldPrefix}time_zone`,
    );
  }
  return { name, currency, time_zone: zone };
}
