import { type Place, openingDateOf, place as placeSchema, priceOf } from '@sports-complex/contract';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { errorMessage, isApiError, useNow } from '@/api';
import { freeLengths, stateOfPlace, useGrid, useTimetable } from '@/availability';
import { Button, Card, EmptyState, Notice, Screen, Text, useDiscardPrompt } from '@/components/ui';
import { useComplex, useMoney } from '@/complex';
import { remember, usePreferences } from '@/lib/preferences';
import { useIsStaff } from '@/session';
import { cancelTermsText, fullWhenText } from '../booking-text';
import { useBooking } from '../hooks';
import { useSubmitBooking } from '../useSubmitBooking';
import { GuestFields } from './GuestFields';
import { LengthField } from './LengthField';
import { LimitWarning } from './LimitWarning';
import { PaymentField } from './PaymentField';
import { PlaceGone } from './PlaceGone';
import { PlaceHeading, Price } from './PlaceHeading';

function NoSuchPlace(): ReactElement {
  return (
    <Screen title="Confirm booking" backTo="/courts">
      <EmptyState
        icon="grid-outline"
        title="That slot is no longer offered"
        action={{ label: 'Find a court', onPress: () => router.dismissTo('/courts') }}
      />
    </Screen>
  );
}

function Confirm({ linked, movedId }: { linked: Place; movedId?: string }): ReactElement {
  const { courts, kiosks } = useComplex();
  const timetable = useTimetable();
  const money = useMoney();
  const payMethod = usePreferences((preferences) => preferences.payMethod);
  const [place, setPlace] = useState(linked);
  const [guests, setGuests] = useState<string[]>([]);
  const moving = useBooking(movedId).data;
  const asker = { now: useNow(), asStaff: useIsStaff(), moving };
  const court = courts.find(({ id }) => id === place.resource_id);
  const resource = court ?? kiosks.find(({ id }) => id === place.resource_id);
  const resource_type = court ? 'court' : 'kiosk';
  const { data: grid, dataUpdatedAt } = useGrid(resource_type, openingDateOf(timetable, place.starts_at));
  const submit = useSubmitBooking(movedId);

  // Until the reply is known, what took the slot may be this very booking.
  const replyLost = isApiError(submit.error) && submit.error.status === 0;
  const awaitingReply = submit.isPending || submit.isSuccess || replyLost;
  const named = guests.map((name) => name.trim()).filter(Boolean);
  useDiscardPrompt(named.length > 0 && !awaitingReply);
  if (!resource) return <NoSuchPlace />;

  const lostRace = isApiError(submit.error, 'slot_taken');
  const stateInGrid = grid && !awaitingReply ? stateOfPlace(grid, place, asker) : 'free';
  const state = lostRace && dataUpdatedAt <= submit.submittedAt ? 'taken' : stateInGrid;
  const lengths =
    grid && court && freeLengths(grid, place, awaitingReply ? { ...asker, moving: place } : asker);
  const price = money(priceOf(resource, place));
  const verb = movedId ? 'Move' : court ? 'Book' : 'Reserve';

  function choose(chosen: Place): void {
    if (submit.isPending || submit.isSuccess) return;
    submit.reset();
    setPlace(chosen);
  }
  function send(chosen: Place): void {
    setPlace(chosen);
    submit.mutate({ ...chosen, resource_type, pay_method: payMethod, guests: named });
  }

  return (
    <Screen
      title={movedId ? 'Move booking' : 'Confirm booking'}
      backTo={court ? '/courts' : '/kiosks'}
      footer={
        <>
          {submit.error && !lostRace && <Notice tone="danger" message={errorMessage(submit.error)} />}
          {(state !== 'free' || !asker.asStaff) && (
            <Text variant="small" tone="muted" className="text-center">
              {state === 'free'
                ? cancelTermsText(timetable.calendar, place.starts_at, asker.now)
                : "This slot isn't free. See above."}
            </Text>
          )}
          <Button
            label={replyLost ? 'Try again' : `${verb} · ${price}`}
            writes
            disabled={state !== 'free'}
            loading={submit.isPending || submit.isSuccess}
            onPress={() => send(place)}
          />
        </>
      }
    >
      <Card>
        <PlaceHeading type={resource_type} name={resource.name} aside={<Price>{price}</Price>}>
          <Text variant="small" tone="muted" tabular>
            {fullWhenText(timetable.calendar, place, asker.now)}
          </Text>
        </PlaceHeading>
      </Card>
      {state !== 'free' && (
        <PlaceGone place={place} state={state} movedId={movedId} verb={verb} onTake={send} />
      )}
      {court && !movedId && state === 'free' && submit.isIdle && <LimitWarning />}
      {lengths && <LengthField place={place} free={lengths} onChange={choose} />}
      {moving && (
        <Notice
          title={`Instead of ${moving.resource_name}`}
          message={`${fullWhenText(timetable.calendar, moving, asker.now)}. You keep it if the move fails.${moving.payment_status === 'paid' ? ' Any difference in price is settled with your credit.' : ''}`}
        />
      )}
      {!movedId && (
        <>
          <GuestFields guests={guests} onChange={setGuests} />
          <PaymentField
            value={payMethod}
            priceCents={priceOf(resource, place)}
            onChange={(chosen) => remember({ payMethod: chosen })}
          />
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
