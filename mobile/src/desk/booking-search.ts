import type { DeskBooking } from '@sports-complex/contract';

function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Bookings whose player, guests or court have every typed word, with those that have ended last. */
export function findBookings(bookings: DeskBooking[], typed: string, now: number): DeskBooking[] {
  const words = fold(typed).split(/\s+/);
  const hasEnded = ({ ends_at }: DeskBooking): boolean => Date.parse(ends_at) <= now;
  const found = bookings.filter(({ player_name, guests, resource_name }) => {
    const names = fold([player_name, ...guests, resource_name].join(' '));
    return words.every((word) => names.includes(word));
  });
  return [...found.filter((booking) => !hasEnded(booking)), ...found.filter(hasEnded)];
}
