import type { ComplexDetails } from '@sports-complex/contract';
import { malformed } from '../core/errors';

/** The IANA name for a zone typed in any letter case, with spaces or underscores. */
function knownTimeZone(typed: string, field: string): string {
  const name = typed.replaceAll(' ', '_');
  try {
    const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions();
    // Intl answers some current names with older ones, such as Asia/Calcutta.
    return timeZone.toLowerCase() === name.toLowerCase() ? timeZone : name;
  } catch {
    throw malformed(`"${typed}" is not a time zone. Use a name such as Europe/Lisbon.`, field);
  }
}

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
  return { name, currency, time_zone: knownTimeZone(time_zone, `${fieldPrefix}time_zone`) };
}
