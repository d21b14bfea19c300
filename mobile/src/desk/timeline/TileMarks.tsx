import type { ReactNode } from 'react';
import { Icon } from '@/components/ui';
import type { Tile } from './tiles';

/** Small signs after a booking's balance: it repeats weekly, or has a note. */
export function TileMarks({ tile: { subject, look } }: { tile: Tile }): ReactNode {
  if (subject.kind !== 'booking' || !(subject.booking.standing_id || subject.booking.note)) return null;
  const tone = look === 'owing' ? 'gold' : 'primary';
  return (
    <>
      {subject.booking.standing_id !== null && <Icon name="repeat" size={13} tone={tone} />}
      {subject.booking.note !== '' && <Icon name="document-text-outline" size={12} tone={tone} />}
    </>
  );
}
