import {
  type Booking,
  type Place,
  extraToSettle,
  formatLength,
  formatSpan,
  isLengthening,
  minutesIn,
} from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { useCalendar, useMoney } from '@/complex';
import { Notice } from '@/components/ui';
import { useMe } from '@/session';

type Props = { moving: Booking; place: Place; priceCents: number };

/** What a move gives up, and what it does to the length and the money. */
export function MoveNotice({ moving, place, priceCents }: Props): ReactElement {
  const money = useMoney();
  const me = useMe();
  const when = formatSpan(useCalendar(), moving);
  const [was, willBe] = [minutesIn(moving), minutesIn(place)];
  const extending = isLengthening(moving, place);

  function moneyText(): string {
    const extra = me.role === 'staff' ? 0 : extraToSettle(moving, priceCents);
    const back = moving.paid_cents - priceCents;
    const paidAlone = moving.players.find(({ id }) => id === me.id)?.paid_cents === moving.paid_cents;
    if (extra > me.credit_cents)
      return ` It takes ${money(extra)} more from your credit, which is only ${money(me.credit_cents)}.`;
    if (extra > 0) return ` ${money(extra)} is taken from your credit of ${money(me.credit_cents)}.`;
    if (back > 0) return ` ${money(back)} returns ${paidAlone ? 'to your credit' : 'to whoever paid last'}.`;
    return moving.paid_cents > 0 && back < 0
      ? ` With ${money(moving.paid_cents)} paid, ${money(-back)} will be left to pay.`
      : '';
  }

  return (
    <>
      {moving.sport && was !== willBe && !extending && (
        <Notice
          tone="warning"
          title={willBe < was ? 'A shorter game' : 'A longer game'}
          message={`This is ${formatLength(willBe)}, and your booking is ${formatLength(was)}.`}
        />
      )}
      <Notice
        title={extending ? `${formatLength(willBe - was)} longer` : `Instead of ${moving.resource_name}`}
        message={`You now have ${when}, for ${money(moving.price_cents)}.${moneyText()}`}
      />
    </>
  );
}
