import { type DayRange, REASON_NAMES } from '@sports-complex/contract';
import { type Catalog, readCatalog } from '../complex';
import type { Services } from '../core/services';
import type { CsvFile } from '../http/csv';
import { type ListedMovement, listMovements } from '../payments';

const KIND_NAMES: Record<ListedMovement['kind'], string> = {
  payment: 'Payment',
  reversal: 'Payment undone',
  refund: 'Refund',
  hand_back: 'Paid back',
  top_up: 'Credit added',
  adjustment: 'Credit taken off',
};
const PURPOSE_NAMES = { booking: 'Booking', registration: 'Event fee' };

function inUnits(cents: number): string {
  return (cents / 100).toFixed(2);
}

const COLUMNS: Record<string, (movement: ListedMovement, catalog: Catalog) => string | null> = {
  Day: ({ day }) => day,
  Time: ({ created_at }, { calendar }) => calendar.timeOf(created_at),
  Movement: ({ kind }) => KIND_NAMES[kind],
  Amount: ({ amount_cents }) => inUnits(amount_cents),
  Currency: (_, { currency }) => currency,
  Method: ({ method }) => method,
  Payer: ({ payer_name }) => payer_name,
  For: ({ bill_type }) => (bill_type ? PURPOSE_NAMES[bill_type] : 'Credit'),
  Description: ({ description }) => description,
  Note: ({ reason }) => reason && REASON_NAMES[reason],
  'Made by': ({ made_by_name }) => made_by_name,
  'In the till': ({ till_cents }) => inUnits(till_cents),
  'In credit': ({ credit_cents }) => inUnits(credit_cents),
  Id: ({ id }) => id,
};

export async function exportMovements(services: Services, range: DayRange): Promise<CsvFile> {
  const catalog = await readCatalog(services);
  const cells = Object.values(COLUMNS);
  async function* batches(): AsyncGenerator<(string | null)[][]> {
    for await (const movements of listMovements(services.db, range))
      yield movements.map((movement) => cells.map((cell) => cell(movement, catalog)));
  }
  return {
    filename: `money-${range.from}-to-${range.to}.csv`,
    headings: Object.keys(COLUMNS),
    batches: batches(),
  };
}
