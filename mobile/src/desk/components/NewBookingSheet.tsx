import {
  type Place,
  type Resource,
  SLOT_TAKEN_MESSAGE,
  formatSpan,
  lengthsOf,
  minutesIn,
  orBlank,
  paymentMethod,
  phoneNumber,
} from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useMoney } from '@/complex';
import {
  Button,
  FormChoice,
  FormError,
  FormText,
  FormToggle,
  Notice,
  Sheet,
  Text,
  submitForm,
  toast,
  useIsSubmitting,
  useZodForm,
} from '@/components/ui';
import { UntilField, useStartStanding, usualUntil } from '@/standing';
import { useBook } from '../hooks';
import { type PricedPlace, type Scene, lengthsFrom, placeOf } from '../moves';
import { LengthChoice } from './LengthChoice';
import { PlayerChoice, type PlayerDraft } from './PlayerChoice';

const terms = z.object({
  walk_in_phone: orBlank(phoneNumber),
  paid_by: paymentMethod.nullable(),
  weekly: z.boolean(),
  until: z.string(),
});

const PAYMENTS = [
  { value: null, label: 'Later' },
  { value: 'cash', label: 'Cash' },
  { value: 'card', label: 'Card' },
  { value: 'transfer', label: 'Transfer' },
];

/** The court's usual length, or else the longest that fits short of it. */
function usualGame(
  { catalog, day }: Scene,
  resource: Resource,
  games: PricedPlace[],
): PricedPlace | undefined {
  const [usual = 0] = resource.type === 'court' ? lengthsOf(catalog, resource, day.date) : [];
  return games.filter((game) => minutesIn(game) <= usual).at(-1) ?? games[0];
}

type Props = { scene: Scene; resource: Resource; start: Place; onBlock(place: Place): void; onClose(): void };

export function NewBookingSheet({ scene, resource, start, onBlock, onClose }: Props): ReactElement {
  const money = useMoney();
  const book = useBook();
  const startStanding = useStartStanding();
  const games = lengthsFrom(scene, start);
  const [chosen, setChosen] = useState(usualGame(scene, resource, games) ?? { ...start, price_cents: 0 });
  const [{ typed, picked }, setPlayer] = useState<PlayerDraft>({ typed: '' });
  const form = useZodForm(terms, {
    walk_in_phone: '',
    paid_by: null,
    weekly: false,
    until: usualUntil(scene.day.date),
  });
  const weekly = useWatch({ control: form.control, name: 'weekly' });
  const isSending = useIsSubmitting(form);

  const stillFree = games.find(({ ends_at }) => ends_at === chosen.ends_at);
  const game = stillFree ?? chosen;
  // Once it has been sent, the booking in the way may be this very one.
  const isLost = !stillFree && book.isIdle && startStanding.isIdle;
  const hasEnded = Date.parse(start.ends_at) <= scene.now;

  const submit = submitForm(form, async ({ walk_in_phone, paid_by, weekly, until }) => {
    if (!picked) return;
    const order = {
      ...placeOf(game),
      expected_price_cents: game.price_cents,
      ...(picked.id ? { user_id: picked.id } : { walk_in_name: picked.name, walk_in_phone }),
    };
    const made = await (weekly
      ? startStanding.mutateAsync({ ...order, until })
      : book.mutateAsync({
          ...order,
          resource_type: resource.type,
          pay_method: 'desk',
          paid_by: paid_by ?? undefined,
        }));
    if (!made) return;
    onClose();
    toast.success(`${resource.name} booked for ${picked.name}${weekly ? ', every week' : ''}`);
  });

  return (
    <Sheet
      open
      tall
      title={resource.name}
      unsaved={typed.trim() !== '' && !isLost}
      onClose={onClose}
      footer={
        <>
          {isLost && <Notice tone="warning" title={hasEnded ? 'This slot has ended' : SLOT_TAKEN_MESSAGE} />}
          <FormError form={form} />
          {picked ? (
            <Button
              key="book"
              autoFocus
              label={`Book · ${money(game.price_cents)}${weekly ? ' a week' : ''}`}
              writes
              disabled={isLost}
              loading={isSending}
              onPress={submit}
            />
          ) : (
            <Button
              label="Block this time instead"
              icon="ban-outline"
              variant="ghost"
              size="small"
              onPress={() => onBlock(placeOf(game))}
            />
          )}
        </>
      }
    >
      <Text tone="muted">{`${formatSpan(scene.catalog.calendar, game)} · ${money(game.price_cents)}`}</Text>
      <PlayerChoice
        value={{ typed, picked }}
        onChange={(draft) => {
          setPlayer(draft);
          // A phone or a payment that was meant for someone else goes with them.
          if (picked) form.reset({ ...form.getValues(), walk_in_phone: '', paid_by: null });
        }}
      />
      {picked && !picked.id && (
        <FormText
          form={form}
          name="walk_in_phone"
          label="Phone"
          placeholder="Optional"
          inputMode="tel"
          onSubmitEditing={submit}
        />
      )}
      <LengthChoice games={games} chosen={game} onChange={setChosen} />
      {picked && !weekly && game.price_cents > 0 && (
        <FormChoice
          form={form}
          name="paid_by"
          label="Pays"
          options={picked.id ? [...PAYMENTS, { value: 'credit', label: 'Credit' }] : PAYMENTS}
        />
      )}
      {picked && <FormToggle form={form} name="weekly" label="Every week" />}
      {picked && weekly && <UntilField form={form} name="until" from={scene.day.date} />}
    </Sheet>
  );
}
