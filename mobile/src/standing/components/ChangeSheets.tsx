import {
  MAX_STANDING_DAYS,
  type StandingBooking,
  type StandingWeeks,
  countOf,
  localDate,
  openingDateOf,
  shiftDate,
} from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useCatalog, useMoney, useToday } from '@/complex';
import { FormDate, FormSheet, Text, confirm, toast, useZodForm } from '@/components/ui';
import { useEndStanding, useRenewStanding } from '../hooks';
import { untilForm, usualUntil } from '../until';
import { describeWeekly, describeWhatIsLeft } from '../wording';
import { UntilField } from './UntilField';

type Props = { standing: StandingBooking & StandingWeeks; onClose(): void };

const endForm = z.object({ from: localDate });

export function RenewSheet({ standing, onClose }: Props): ReactElement {
  const today = useToday();
  const from = standing.until > today ? standing.until : today;
  const [until] = [usualUntil(from), shiftDate(today, MAX_STANDING_DAYS)].sort();
  const form = useZodForm(untilForm, { until });
  const renew = useRenewStanding();

  async function save(values: { until: string }): Promise<void> {
    const made = await renew.mutateAsync({ id: standing.id, ...values });
    if (!made) return;
    onClose();
    toast.success(`${countOf(made.bookings.length, 'more week')} booked`);
  }

  return (
    <FormSheet
      form={form}
      title={`Renew for ${standing.player_name}`}
      submitLabel="Renew"
      onSubmit={save}
      onClose={onClose}
    >
      <Text tone="muted">{`${describeWeekly(standing)}\n${describeWhatIsLeft(standing, today)}`}</Text>
      <UntilField form={form} name="until" from={from} yearFrom={today} />
    </FormSheet>
  );
}

export function EndSheet({ standing, onClose }: Props): ReactElement {
  const [catalog, money] = [useCatalog(), useMoney()];
  const form = useZodForm(endForm, { from: useToday() });
  const from = useWatch({ control: form.control, name: 'from' });
  const end = useEndStanding();
  const lost = standing.bookings.filter(({ starts_at }) => openingDateOf(catalog, starts_at) >= from);
  const weeks = countOf(lost.length, 'week');
  const paid = lost.reduce((sum, { paid_cents }) => sum + paid_cents, 0);

  async function save(values: { from: string }): Promise<void> {
    if (lost.length === 0) return form.setError('from', { message: 'No week is left from that day on' });
    const agreed = await confirm({
      title: `Cancel ${weeks}?`,
      message: [
        paid > 0 ? `${money(paid)} has been paid, and is refunded.` : 'Nothing has been paid.',
        standing.user_id ? 'The players get one notice.' : `Tell ${standing.player_name} yourself.`,
      ].join(' '),
      confirmLabel: 'Yes, end it',
      cancelLabel: 'Keep them',
      destructive: true,
    });
    if (!agreed) return;
    const { bookings } = await end.mutateAsync({ id: standing.id, ...values });
    onClose();
    toast.success(`${countOf(bookings.length, 'week')} cancelled`);
  }

  return (
    <FormSheet
      form={form}
      title={`End for ${standing.player_name}`}
      submitLabel="End it"
      onSubmit={save}
      onClose={onClose}
    >
      <Text tone="muted">{describeWeekly(standing)}</Text>
      <FormDate form={form} name="from" label="From" hint={`Cancels ${weeks}, from that day on.`} />
    </FormSheet>
  );
}
