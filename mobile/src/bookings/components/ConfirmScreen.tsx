import {
  type Booking,
  type Resource,
  contains,
  isLengthening,
  whyNotAllowed,
} from '@sports-complex/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { errorMessage, useNow } from '@/api';
import { useCatalog } from '@/complex';
import {
  Button,
  EmptyState,
  Notice,
  QueryState,
  Screen,
  Section,
  Text,
  useDiscardPrompt,
} from '@/components/ui';
import { GuestFields, LineUpFields, ShareLine, namedGuests, useLineUp } from '@/games';
import { remember, usePreferences } from '@/lib/preferences';
import { useMayTakePart } from '@/players';
import { useMe } from '@/session';
import { offeredTermsText } from '../booking-text';
import { useBooking } from '../hooks';
import { type ConfirmLink, readConfirmLink } from '../links';
import { type Order, useOrder } from '../useOrder';
import { CourtField } from './CourtField';
import { LengthField } from './LengthField';
import { MoveNotice } from './MoveNotice';
import { OrderSummary } from './OrderSummary';
import { OrderWarnings } from './OrderWarnings';
import { PaymentField } from './PaymentField';
import { PlaceGone } from './PlaceGone';
import { SuspendedNotice } from './SuspendedNotice';

function SendBar({ order }: { order: Order }): ReactElement {
  const { place, moving, refusal, phase, quote } = order;
  const catalog = useCatalog();
  const me = useMe();
  const now = useNow();
  const extending = moving !== undefined && isLengthening(moving, place);
  const denial = moving && whyNotAllowed(extending ? 'lengthen' : 'move', moving, me, now);
  const isUnchanged =
    moving?.resource_id === place.resource_id && contains(moving, place) && contains(place, moving);
  const obstacle =
    denial?.message ??
    (refusal && "This time isn't free. See above.") ??
    (isUnchanged ? 'This is your booking as it is.' : null);
  const hasTerms = me.role !== 'staff' && !extending;
  const note =
    obstacle ??
    (hasTerms && offeredTermsText(catalog, place.starts_at, now, moving && Date.parse(moving.created_at)));
  return (
    <>
      {order.error && <Notice tone="danger" message={errorMessage(order.error)} />}
      {note && (
        <Text variant="small" tone="muted" className="text-center">
          {note}
        </Text>
      )}
      <Button
        label={phase === 'unanswered' ? 'Try again' : order.labelFor(quote.price_cents)}
        writes
        disabled={obstacle !== null}
        loading={phase === 'sending'}
        onPress={() => order.send(place, quote.price_cents)}
      />
    </>
  );
}

type Props = { link: ConfirmLink; linkedResource: Resource; moving?: Booking };

function Confirm({ link, linkedResource, moving }: Props): ReactElement {
  const { resource_id, starts_at, ends_at } = link;
  const me = useMe();
  const pay_method = usePreferences((preferences) => preferences.payMethod);
  const takesPlayers = useMayTakePart() && linkedResource.type === 'court';
  const lineUp = useLineUp(linkedResource.sport, {
    player_ids: takesPlayers ? link.player_ids.filter((id) => id !== me.id) : [],
    guests: link.guests,
    open_spots: 0,
    open_note: '',
  });
  const guests = namedGuests(lineUp.value);
  const order = useOrder({ resource_id, starts_at, ends_at }, linkedResource, moving, {
    ...lineUp.value,
    guests,
    pay_method,
    paid_by: pay_method === 'app' ? 'credit' : undefined,
  });
  const { place, resource, quote, refusal } = order;
  const hasTypedText = guests.some((name) => !link.guests.includes(name)) || lineUp.value.open_note !== '';
  useDiscardPrompt(hasTypedText && order.phase === 'choosing');

  return (
    <Screen
      title={order.title}
      backTo={resource.sport ? '/courts' : '/kiosks'}
      footer={<SendBar order={order} />}
    >
      <OrderSummary resource={resource} place={place} quote={quote} />
      {refusal && <PlaceGone order={order} refusal={refusal} wasOffered={!link.again} />}
      {order.moving && <MoveNotice moving={order.moving} place={place} priceCents={quote.price_cents} />}
      {resource.type === 'court' && (
        <>
          {!refusal && !order.error && order.phase === 'choosing' && <OrderWarnings order={order} />}
          {!refusal && <CourtField order={order} sport={resource.sport} />}
          <LengthField order={order} court={resource} />
        </>
      )}
      {!moving && (
        <>
          {takesPlayers ? (
            <Section title="Players">
              <LineUpFields editor={lineUp} ownerId={me.id} />
              <ShareLine lineUp={lineUp.value} priceCents={quote.price_cents} />
            </Section>
          ) : (
            <GuestFields
              guests={lineUp.value.guests}
              onChange={(names) => lineUp.change({ guests: names })}
            />
          )}
          <PaymentField
            value={pay_method}
            priceCents={quote.price_cents}
            onChange={(payMethod) => remember({ payMethod })}
          />
        </>
      )}
    </Screen>
  );
}

export function ConfirmScreen({ params }: { params: object }): ReactElement {
  const link = readConfirmLink(params);
  const linkedResource = useCatalog().resources.get(link?.resource_id ?? '');
  const moved = useBooking(link?.move);
  const { suspended } = useMe();
  if (link && linkedResource && !suspended && (!link.move || moved.data))
    return (
      <Confirm key={JSON.stringify(link)} link={link} linkedResource={linkedResource} moving={moved.data} />
    );

  function whyNot(): ReactElement {
    if (suspended) return <SuspendedNotice />;
    if (linkedResource) return <QueryState query={moved}>{() => null}</QueryState>;
    return (
      <EmptyState
        icon="grid-outline"
        title="That slot is no longer offered"
        action={{ label: 'Find a court', onPress: () => router.dismissTo('/courts') }}
      />
    );
  }
  return (
    <Screen title={link?.move ? 'Move booking' : 'Confirm booking'} backTo="/courts">
      {whyNot()}
    </Screen>
  );
}
