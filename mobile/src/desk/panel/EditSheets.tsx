import {
  type StaffBooking,
  cents,
  deskNote,
  newBooking,
  orBlank,
  phoneNumber,
} from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useMoney } from '@/complex';
import { FormMoney, FormSheet, FormText, Notice, changesIn, useZodForm } from '@/components/ui';
import { useEditBooking } from '../hooks';

type Props = { booking: StaffBooking; onClose(): void };

const noteForm = z.object({ note: deskNote });
const priceForm = z.object({ price_cents: cents });
const walkInForm = z.object({
  walk_in_name: newBooking.shape.walk_in_name.unwrap(),
  walk_in_phone: orBlank(phoneNumber),
});

export function NoteSheet({ booking, onClose }: Props): ReactElement {
  const form = useZodForm(noteForm, { note: booking.note });
  const save = useEditBooking(booking.id, onClose);
  return (
    <FormSheet
      form={form}
      title="Note"
      submitLabel="Save"
      onSubmit={(values) => save(changesIn(form, values))}
      onClose={onClose}
    >
      <FormText form={form} name="note" label="For the desk" hint="Only staff see this." autoFocus />
    </FormSheet>
  );
}

export function WalkInSheet({ booking, onClose }: Props): ReactElement {
  const form = useZodForm(walkInForm, {
    walk_in_name: booking.player_name,
    walk_in_phone: booking.phone ?? '',
  });
  const save = useEditBooking(booking.id, onClose);
  return (
    <FormSheet
      form={form}
      title="Walk-in"
      submitLabel="Save"
      onSubmit={(values) => save(changesIn(form, values))}
      onClose={onClose}
    >
      <FormText form={form} name="walk_in_name" label="Name" autoCapitalize="words" />
      <FormText form={form} name="walk_in_phone" label="Phone" inputMode="tel" autoFocus />
    </FormSheet>
  );
}

export function PriceSheet({ booking, onClose }: Props): ReactElement {
  const money = useMoney();
  const form = useZodForm(priceForm, { price_cents: booking.price_cents });
  const save = useEditBooking(booking.id, onClose);
  const price = cents.safeParse(useWatch({ control: form.control, name: 'price_cents' })).data;
  const overpaid = price === undefined ? 0 : booking.paid_cents - price;
  return (
    <FormSheet
      form={form}
      title="Set the price"
      submitLabel="Save"
      onSubmit={(values) => save(changesIn(form, values))}
      onClose={onClose}
    >
      <FormMoney
        form={form}
        name="price_cents"
        label="Price"
        hint={booking.standing_id ? 'For this week only.' : undefined}
        autoFocus
      />
      {overpaid > 0 && <Notice message={`${money(overpaid)} of what was paid will be refunded.`} />}
    </FormSheet>
  );
}
