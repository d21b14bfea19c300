import { type DayRange, shiftDate } from '@sports-complex/contract';

function firstOfMonth(date: string): string {
  return `${date.slice(0, 8)}01`;
}

export const NAMED_RANGES = {
  Today: (today) => ({ from: today, to: today }),
  Yesterday: (today) => ({ from: shiftDate(today, -1), to: shiftDate(today, -1) }),
  'Last 7 days': (today) => ({ from: shiftDate(today, -6), to: today }),
  'This month': (today) => ({ from: firstOfMonth(today), to: today }),
  'Last month'(today) {
    const to = shiftDate(firstOfMonth(today), -1);
    return { from: firstOfMonth(to), to };
  },
  'This year': (today) => ({ from: `${today.slice(0, 4)}-01-01`, to: today }),
} satisfies Record<string, (today: string) => DayRange>;

export type RangeName = keyof typeof NAMED_RANGES;
