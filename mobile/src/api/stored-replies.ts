import type { PersistedClient } from '@tanstack/react-query-persist-client';

/** Android can't read back a stored value of over 2 MB, and a browser allows about 5 MB in all. */
export const MAX_STORED_CHARS = 1_000_000;

/** Without these, no screen opens offline. */
const KEPT_FIRST: unknown[] = ['status', 'me', 'complex', 'bookings'];

type Stored = PersistedClient['clientState']['queries'][number];

function byWorth(a: Stored, b: Stored): number {
  const isKeptFirst = ({ queryKey }: Stored): number => Number(KEPT_FIRST.includes(queryKey[0]));
  return isKeptFirst(b) - isKeptFirst(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt;
}

/** The cache as text, less its oldest replies if it is too long to store. */
export function serializeReplies(client: PersistedClient): string {
  const whole = JSON.stringify(client);
  if (whole.length <= MAX_STORED_CHARS) return whole;
  const withOnly = (queries: Stored[]): string =>
    JSON.stringify({ ...client, clientState: { mutations: [], queries } });
  let length = withOnly([]).length;
  const fitting = [...client.clientState.queries].sort(byWorth).filter((query) => {
    length += JSON.stringify(query).length + 1;
    return length <= MAX_STORED_CHARS;
  });
  return withOnly(fitting);
}
