import {
  DELETED_PLAYER_NAME,
  type StaffBooking,
  formatLength,
  isAllowed,
  minutesIn,
} from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { useNow } from '@/api';
import { useMoney } from '@/complex';
import { Chip, ChipRow, Section, confirm } from '@/components/ui';
import { useMe } from '@/session';
import { RepeatSheet, StandingSheet } from '@/standing';
import { useCancelBooking, useMarkNoShow } from '../hooks';
import { type PricedPlace, type Scene, lengthsFrom } from '../moves';
import { effectOfCancelling } from '../wording';
import { PriceSheet } from './EditSheets';

export type ActionProps = {
  booking: StaffBooking;
  scene?: Scene;
  isMoving: boolean;
  onLift(): void;
  onResize(place: PricedPlace): void;
};

/** The next longer and the next shorter game, where the booking's own day is on show. */
function resizesOf(booking: StaffBooking, scene?: Scene): PricedPlace[] {
  if (!scene?.day.bookings.includes(booking)) return [];
  const games = lengthsFrom(scene, booking, booking);
  return [
    ...games.filter(({ ends_at }) => ends_at > booking.ends_at).slice(0, 1),
    ...games.filter(({ ends_at }) => ends_at < booking.ends_at).slice(-1),
  ];
}

function signed(amount: number, format: (size: number) => string): string {
  return `${amount < 0 ? '−' : '+'}${format(Math.abs(amount))}`;
}

export function BookingActions({ booking, scene, isMoving, onLift, onResize }: ActionProps): ReactElement {
  const [money, now] = [useMoney(), useNow()];
  const [sheet, setSheet] = useState<'price' | 'repeat' | 'standing'>();
  const noShow = useMarkNoShow();
  const cancel = useCancelBooking();
  const isMovable = isAllowed('move', booking, useMe(), now);
  const close = (): void => setSheet(undefined);

  function nameOf(resize: PricedPlace): string {
    const extra = resize.price_cents - booking.price_cents;
    const length = signed(minutesIn(resize) - minutesIn(booking), formatLength);
    return extra === 0 ? length : `${length} · ${signed(extra, money)}`;
  }

  async function askToCancel(): Promise<void> {
    const agreed = await confirm({
      title: `Cancel ${booking.player_name}'s booking${booking.standing_id ? ' for this week' : ''}?`,
      message: effectOfCancelling(booking, money),
      confirmLabel: booking.paid_cents > 0 ? 'Cancel and refund' : 'Yes, cancel it',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (agreed) cancel.mutate(booking.id);
  }

  return (
    <Section title="Change">
      <ChipRow wrap>
        {isMovable && <Chip label="Move" writes disabled={isMoving} onPress={onLift} />}
        {isMovable &&
          resizesOf(booking, scene).map((resize) => (
            <Chip
              key={resize.ends_at}
              label={nameOf(resize)}
              writes
              disabled={isMoving}
              onPress={() => onResize(resize)}
            />
          ))}
        {booking.player_name !== DELETED_PLAYER_NAME && booking.status !== 'held' && (
          <Chip
            label={booking.standing_id ? 'Its other weeks' : 'Every week'}
            onPress={() => setSheet(booking.standing_id ? 'standing' : 'repeat')}
          />
        )}
        <Chip label="Price" onPress={() => setSheet('price')} />
        {Date.parse(booking.starts_at) <= now && (
          <Chip
            label={booking.no_show ? 'They came after all' : 'No-show'}
            writes
            disabled={noShow.isPending}
            onPress={() => noShow.mutate({ id: booking.id, no_show: !booking.no_show })}
          />
        )}
        <Chip
          label="Cancel"
          accessibilityLabel="Cancel booking"
          writes
          disabled={cancel.isPending}
          onPress={askToCancel}
        />
      </ChipRow>
      {sheet === 'price' && <PriceSheet booking={booking} onClose={close} />}
      {sheet === 'repeat' && <RepeatSheet booking={booking} onClose={close} />}
      {sheet === 'standing' && booking.standing_id && (
        <StandingSheet id={booking.standing_id} onClose={close} />
      )}
    </Section>
  );
}
