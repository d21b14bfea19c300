import {
  type Complex,
  type PriceRow,
  SPORT_NAMES,
  WEEK_FROM_MONDAY,
  formatWeekdays,
  priceRow,
} from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { useWrite } from '@/api';
import { formatHour, widestRange } from '@/availability';
import { useComplex } from '@/complex';
import {
  Button,
  ChoicesField,
  FieldRow,
  FormChoices,
  FormMoney,
  FormSheet,
  FormText,
  FormTime,
  FormToggle,
  confirm,
  useZodForm,
} from '@/components/ui';
import { setPrices } from '../api';
import { useComplexChange } from '../hooks';

const DAY_OPTIONS = WEEK_FROM_MONDAY.map((value) => ({ value, label: formatWeekdays([value]) }));
const CHANGED_MEANWHILE = 'A colleague has just changed this price. Close it and open it again.';

const rowForm = priceRow.extend({ goes_last: z.boolean() });

function saysTheSame(...rows: [PriceRow, PriceRow]): boolean {
  const [a, b] = rows.map(({ court_ids, weekdays, from, to, price_per_hour_cents, label }) =>
    [[...court_ids].sort(), weekdays, from, to, price_per_hour_cents, label].join(),
  );
  return a === b;
}

/** Weekday evenings, for the first sport that has no such price yet. */
function likelyRow({ courts, hours, prices }: Complex): Partial<PriceRow> {
  const { sport } =
    courts.find(({ id }) => !prices.some(({ court_ids }) => court_ids.includes(id))) ?? courts[0] ?? {};
  return {
    label: 'Peak',
    court_ids: courts.filter((court) => court.sport === sport).map(({ id }) => id),
    weekdays: [1, 2, 3, 4, 5],
    from: '17:00',
    to: formatHour(widestRange(hours).to),
  };
}

type CourtsProps = { value: string[]; onChange(ids: string[]): void; error?: string };

/** Whole sports, or court by court. */
function CourtsField({ value, onChange, error }: CourtsProps): ReactElement {
  const { courts } = useComplex();
  const sports = [...new Set(courts.map(({ sport }) => sport))];
  const picked = sports.filter((sport) =>
    courts.some((court) => court.sport === sport && value.includes(court.id)),
  );
  const idsOf = (chosen: string[]): string[] =>
    courts.filter(({ sport }) => chosen.includes(sport)).map(({ id }) => id);
  const [isByCourt, setIsByCourt] = useState(idsOf(picked).length !== value.length);
  if (isByCourt) {
    const options = courts.map(({ id, name }) => ({ value: id, label: name }));
    return <ChoicesField label="Courts" options={options} value={value} onChange={onChange} error={error} />;
  }
  return (
    <>
      <ChoicesField
        label="Courts"
        options={sports.map((sport) => ({ value: sport, label: SPORT_NAMES[sport] }))}
        value={picked}
        onChange={(chosen) => onChange(idsOf(chosen))}
        error={error}
      />
      <Button
        label="Choose single courts"
        variant="ghost"
        size="small"
        className="-my-2 -ml-3 self-start"
        onPress={() => setIsByCourt(true)}
      />
    </>
  );
}

export function PriceRowSheet({ row, onClose }: { row?: PriceRow; onClose(): void }): ReactElement {
  const complex = useComplex();
  const form = useZodForm(rowForm, { ...(row ?? likelyRow(complex)), goes_last: !row });
  const courts = useController({ control: form.control, name: 'court_ids' });
  const { apply } = useComplexChange(onClose);
  // The rows are sent whole, so they start from the live ones. Rows have no ids: this one is known by what it says.
  const index = complex.prices.findIndex((other) => row && saysTheSame(other, row));
  const others = complex.prices.filter((_, position) => position !== index);

  async function send(rows: PriceRow[], success: string): Promise<void> {
    if (row && index < 0) form.setError('root.server', { message: CHANGED_MEANWHILE });
    else await apply(setPrices(rows), success);
  }

  function save({ goes_last, ...saved }: z.output<typeof rowForm>): Promise<void> {
    // It is there already if only the reply to an earlier try was lost.
    if (index < 0 && others.some((other) => saysTheSame(other, saved)))
      return apply(setPrices(others), 'Price saved');
    const position = goes_last ? others.length : index;
    return send([...others.slice(0, position), saved, ...others.slice(position)], 'Price saved');
  }

  const removal = useWrite(async () => {
    const message = 'Bookings already made keep their price.';
    if (await confirm({ title: 'Remove this price?', message, confirmLabel: 'Remove', destructive: true }))
      await send(others, 'Price removed');
  });

  return (
    <FormSheet
      form={form}
      title={row ? 'Edit price' : 'New price'}
      submitLabel="Save price"
      onSubmit={save}
      onClose={onClose}
    >
      <FieldRow>
        <FormMoney form={form} name="price_per_hour_cents" label="Price per hour" />
        <FormText form={form} name="label" label="Label (optional)" />
      </FieldRow>
      <CourtsField
        value={courts.field.value}
        onChange={courts.field.onChange}
        error={courts.fieldState.error?.message}
      />
      <FormChoices form={form} name="weekdays" label="Days" options={DAY_OPTIONS} />
      <FieldRow>
        <FormTime form={form} name="from" label="From" />
        <FormTime form={form} name="to" label="Until" hint="The same time twice is all day." />
      </FieldRow>
      {row && index < others.length && (
        <FormToggle
          form={form}
          name="goes_last"
          label="Move to the end"
          description="It then wins wherever it overlaps another."
        />
      )}
      {row && (
        <Button
          variant="ghost"
          size="small"
          icon="trash-outline"
          label="Remove this price"
          writes
          loading={removal.isPending}
          onPress={() => removal.mutate()}
        />
      )}
    </FormSheet>
  );
}
