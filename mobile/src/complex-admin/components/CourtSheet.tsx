import {
  type Court,
  type CourtChanges,
  SPORTS,
  SPORT_NAMES,
  type Sport,
  courtFields,
} from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useComplex } from '@/complex';
import {
  ChoiceField,
  FormMoney,
  FormSheet,
  FormText,
  FormToggle,
  changesIn,
  useZodForm,
} from '@/components/ui';
import { addCourt, changeCourt } from '../api';
import { useComplexChange } from '../hooks';
import { nextCourt } from '../next-court';
import { LengthsField } from './LengthsField';
import { RemoveResource } from './RemoveResource';

const SPORT_OPTIONS = SPORTS.map((value) => ({ value, label: SPORT_NAMES[value] }));
const FOLLOWS_SPORT = ['name', 'price_per_hour_cents', 'lengths_minutes', 'avoid_gaps', 'covered'] as const;

const courtForm = courtFields.extend({ whole_sport: z.boolean() });

type Props = { resource?: Court; firstSport: Sport; onSaved(sport: Sport): void; onClose(): void };

export function CourtSheet({ resource: court, firstSport, onSaved, onClose }: Props): ReactElement {
  const complex = useComplex();
  const form = useZodForm(courtForm, { ...(court ?? nextCourt(complex, firstSport)), whole_sport: false });
  const [sport, covered] = useWatch({ control: form.control, name: ['sport', 'covered'] });
  const lengths = useController({ control: form.control, name: 'lengths_minutes' });
  const { apply, prompt } = useComplexChange((saved: Court) => {
    onSaved(saved.sport);
    onClose();
  });
  const fellows = complex.courts.filter((other) => other.sport === sport && other.id !== court?.id);
  // Courts of one sport often differ in cover, so it spreads only when it is what was changed.
  const sharesCover = covered !== (court ?? nextCourt(complex, sport)).covered;
  const pricedIds = court ? [court.id] : fellows.map(({ id }) => id);
  const hasRows = complex.prices.some(({ court_ids }) => court_ids.some((id) => pricedIds.includes(id)));
  const rowsHint = court
    ? 'Its rows in Prices apply at their times.'
    : 'For peak times, add it to its rows in Prices.';

  /** A new court's untouched fields follow its sport. */
  function chooseSport(chosen: Sport): void {
    const [before, after] = [nextCourt(complex, sport), nextCourt(complex, chosen)];
    for (const name of court ? [] : FOLLOWS_SPORT) {
      if (String(form.getValues(name) ?? null) === String(before[name] ?? null))
        form.setValue(name, after[name] ?? null);
    }
    form.setValue('sport', chosen);
  }

  function save(values: z.output<typeof courtForm>): Promise<void> {
    const shared: CourtChanges['apply_to_sport'] = [
      'lengths_minutes',
      'avoid_gaps',
      ...(sharesCover ? (['covered'] as const) : []),
    ];
    const spread = values.whole_sport ? { apply_to_sport: shared } : {};
    const change = court
      ? changeCourt(court.id, { ...courtFields.partial().parse(changesIn(form, values)), ...spread })
      : addCourt({ ...courtFields.parse(values), ...spread });
    return apply(change, `${values.name} saved`);
  }

  return (
    <FormSheet
      form={form}
      title={court ? 'Edit court' : 'New court'}
      submitLabel="Save court"
      onSubmit={save}
      onClose={onClose}
    >
      <FormText form={form} name="name" label="Name" autoCapitalize="words" />
      <ChoiceField label="Sport" options={SPORT_OPTIONS} value={sport} onChange={chooseSport} />
      <FormMoney
        form={form}
        name="price_per_hour_cents"
        label="Price per hour"
        hint={[hasRows && rowsHint, court && 'Bookings already made keep their price.']
          .filter(Boolean)
          .join(' ')}
      />
      <LengthsField
        value={lengths.field.value}
        onChange={lengths.field.onChange}
        error={lengths.fieldState.error?.message}
      />
      {lengths.field.value && (
        <FormToggle
          form={form}
          name="avoid_gaps"
          label="Avoid gaps"
          description="A member's game must touch another, or leave room for one."
        />
      )}
      <FormToggle form={form} name="covered" label="Covered" description="It stays open in the rain." />
      {fellows.length > 0 && (
        <FormToggle
          form={form}
          name="whole_sport"
          label={`Apply to all ${fellows.length + 1} ${SPORT_NAMES[sport].toLowerCase()} courts`}
          description={sharesCover ? 'The lengths, gaps and cover.' : 'The lengths and gaps.'}
        />
      )}
      <FormToggle form={form} name="active" label="Open for booking" />
      {court && <RemoveResource resource={court} onRemoved={onClose} />}
      {prompt}
    </FormSheet>
  );
}
