import {
  type PayMethod,
  type Place,
  formatLength,
  minutesIn,
  openingDateOf,
  place as placeSchema,
  priceOf,
} from '@sports-complex/contract';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { errorMessage, isApiError, useNow } from '@/api';
import { freeLengths, sharesSlot, stateOfPlace, useGrid, useTimetable } from '@/availability';
import { Button, EmptyState, ListRow, Notice, Screen, Section, Segmented, Text } from '@/components/ui';
import { useComplex, useMoney } from '@/complex';
import { remember, usePreferences } from '@/lib/preferences';
import { useIsStaff, useMe } from '@/session';
import { cancelTermsText, fullWhenText } from '../booking-text';
import { useBooking, useUpcomingBookings } from '../hooks';
import { useSubmitBooking } from '../useSubmitBooking';
import { GuestFields } from './GuestFields';
import { PlaceGone } from './PlaceGone';

const PAY_METHODS: { value: PayMethod; label: string }[] = [
  { value: 'desk', label: 'At the desk' },
  { value: 'app', label: 'In the app' },
];

function NoSuchPlace(): ReactElement {
  return (
    <Screen title="Confirm booking" backTo="/courts">
      <EmptyState
        icon="grid-outline"
        title="That slot is no longer offered"
        action={{ label: 'Find a court', onPress: () => router.replace('/courts') }}
      />
    </Screen>
  );
}

function Confirm({ linked, movedId }: { linked: Place; movedId?: string }): ReactElement {
  const { courts, kiosks } = useComplex();
  const timetable = useTimetable();
  const money = useMoney();
  const me = useMe();
  const payMethod = usePreferences((preferences) => preferences.payMethod);
  const [place, setPlace] = useState(linked);
  const [guests, setGuests] = useState<string[]>([]);
  const moving = useBooking(movedId).data;
  const asker = { now: useNow(), asStaff: useIsStaff(), moving };
  const court = courts.find(({ id }) => id === place.resource_id);
  const resource = court ?? kiosks.find(({ id }) => id === place.resource_id);
  const resource_type = court ? 'court' : 'kiosk';
  const grid = useGrid(resource_type, openingDateOf(timetable, place.starts_at)).data;
  const own = useUpcomingBookings()?.find((booking) => booking.id !== movedId && sharesSlot(booking, place));
  const submit = useSubmitBooking(movedId);
  if (!resource) return <NoSuchPlace />;

  // Until the reply is known, what took the slot may be this very booking.
  const replyLost = isApiError(submit.error) && submit.error.status === 0;
  const awaitingReply = submit.isPending || submit.isSuccess || replyLost;
  const state = grid && !awaitingReply ? stateOfPlace(grid, place, asker) : 'free';
  const lengths = grid && court && !awaitingReply ? freeLengths(grid, place, asker) : [];
  const price = money(priceOf(resource, place));

  function choose(chosen: Place): void {
    submit.reset();
    setPlace(chosen);
  }
  function send(): void {
    const named = guests.map((name) => name.trim()).filter(Boolean);
    submit.mutate({ ...place, resource_type, pay_method: payMethod, guests: named });
  }

  return (
    <Screen
      title={movedId ? 'Move booking' : 'Confirm booking'}
      backTo={court ? '/courts' : '/kiosks'}
      footer={
        <>
          {submit.error && !isApiError(submit.error, 'slot_taken') && (
            <Notice tone="danger" message={errorMessage(submit.error)} />
          )}
          <Text variant="small" tone="muted" className="text-center">
            {cancelTermsText(timetable.calendar, place.starts_at, asker.now)}
          </Text>
          <Button
            label={replyLost ? 'Try again' : `${movedId ? 'Move' : 'Book'} · ${price}`}
            writes
            disabled={state !== 'free'}
            loading={submit.isPending || submit.isSuccess}
            onPress={send}
          />
        </>
      }
    >
      <ListRow
        icon={court ? 'tennisball-outline' : 'flame-outline'}
        title={resource.name}
        subtitle={fullWhenText(timetable.calendar, place, asker.now)}
        trailing={
          <Text variant="title" tone="primary" tabular>
            {price}
          </Text>
        }
      />
      {state === 'taken' && own && (
        <Notice tone="success" message="You already have a booking here at this time." />
      )}
      {state !== 'free' && !own && <PlaceGone place={place} state={state} onPick={choose} />}
      {lengths.some(({ ends_at }) => ends_at !== place.ends_at) && (
        <Section title="Length">
          <Segmented
            label="Length"
            options={lengths.map((length) => ({
              value: length.ends_at,
              label: formatLength(minutesIn(length)),
            }))}
            value={place.ends_at}
            onChange={(ends_at) => choose({ ...place, ends_at })}
          />
        </Section>
      )}
      {moving && (
        <Notice
          title={`Instead of ${moving.resource_name}`}
          message={`${fullWhenText(timetable.calendar, moving, asker.now)}. You keep it unless this one is won.${moving.payment_status === 'paid' ? ' Any difference in price is settled with your credit.' : ''}`}
        />
      )}
      {!movedId && (
        <>
          <GuestFields guests={guests} onChange={setGuests} />
          <Section title="Payment">
            <Segmented
              label="Payment"
              options={PAY_METHODS}
              value={payMethod}
              onChange={(chosen) => remember({ payMethod: chosen })}
            />
            {payMethod === 'app' && (
              <Text variant="small" tone="muted">
                Paid from your credit, which is {money(me.credit_cents)}.
              </Text>
            )}
          </Section>
        </>
      )}
    </Screen>
  );
}

export function ConfirmScreen({ params }: { params: { move?: string } }): ReactElement {
  const linked = placeSchema.safeParse(params).data;
  return linked ? (
    <Confirm key={JSON.stringify(linked)} linked={linked} movedId={params.move} />
  ) : (
    <NoSuchPlace />
  );
}
