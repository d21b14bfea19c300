import {
  type Grid,
  type Place,
  type ResourceType,
  bookingRoutes,
  deskRoutes,
  formatLength,
  formatSpan,
  minutesIn,
  priceOf,
} from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { call, errorMessage, newId, useNow, useWrite } from '@/api';
import { type PlaceState, freeLengths, stateOfPlace } from '@/availability';
import { useCalendar, useComplex, useMoney } from '@/complex';
import { Button, ChoiceField, Notice, Sheet, Text, Toggle, toast } from '@/components/ui';
import { DESK_TOPICS } from '../api';
import { PlayerChoice, type PlayerDraft } from './PlayerChoice';

const OBSTACLES: Record<PlaceState, string | null> = {
  free: null,
  taken: 'Slot just taken',
  started: 'This slot has ended',
  not_offered: 'This slot is no longer offered',
};

type Props = { grid: Grid; type: ResourceType; start: Place; onBlock(place: Place): void; onClose(): void };

export function NewBookingSheet({ grid, type, start, onBlock, onClose }: Props): ReactElement | null {
  const { courts, kiosks } = useComplex();
  const calendar = useCalendar();
  const money = useMoney();
  const asker = { now: useNow(), asStaff: true };
  const [end, setEnd] = useState(start.ends_at);
  const [player, setPlayer] = useState<PlayerDraft>({ typed: '' });
  const [paysNow, setPaysNow] = useState(false);
  const [attempt] = useState(newId);
  const place = { ...start, ends_at: end };
  const book = useWrite(
    async ({ id, name }: { id?: string; name: string }) => {
      const booking = await call(bookingRoutes.create, {
        headers: { 'idempotency-key': attempt },
        body: {
          ...place,
          resource_type: type,
          pay_method: 'desk',
          ...(id ? { user_id: id } : { walk_in_name: name }),
        },
      });
      if (paysNow) await call(deskRoutes.markPaid, { params: { id: booking.id }, body: { paid: true } });
      toast.success(`${booking.resource_name} booked for ${name}`);
    },
    { outdates: [...DESK_TOPICS], silent: true, onSuccess: onClose },
  );
  const resource = [...courts, ...kiosks].find(({ id }) => id === start.resource_id);
  if (!resource) return null;

  const lengths = freeLengths(grid, start, asker);
  // Once it has been sent, the booking in the way may be this very one.
  const slotFault = book.isIdle ? OBSTACLES[stateOfPlace(grid, place, asker)] : null;
  const obstacle = player.picked?.suspended ? 'This member is suspended' : slotFault;
  const price = money(priceOf(resource, place));
  return (
    <Sheet
      open
      tall
      title={resource.name}
      unsaved={player.typed.trim() !== '' && !slotFault}
      onClose={onClose}
      footer={
        <>
          {obstacle && <Notice tone="warning" title={obstacle} />}
          {book.error && <Notice tone="danger" message={errorMessage(book.error)} />}
          {player.picked ? (
            <Button
              autoFocus
              label={`Book · ${price}`}
              writes
              disabled={obstacle !== null}
              loading={book.isPending}
              onPress={() => player.picked && book.mutate(player.picked)}
            />
          ) : (
            <Button
              label="Block this time instead"
              icon="ban-outline"
              variant="ghost"
              size="small"
              writes
              onPress={() => onBlock(place)}
            />
          )}
        </>
      }
    >
      <Text tone="muted">
        {formatSpan(calendar, place)} · {price}
      </Text>
      <PlayerChoice
        value={player}
        onChange={(draft) => {
          setPlayer(draft);
          if (book.isError) book.reset();
        }}
      />
      {lengths.some(({ ends_at }) => ends_at !== end) && (
        <ChoiceField
          label="Length"
          options={lengths.map((length) => ({
            value: length.ends_at,
            label: formatLength(minutesIn(length)),
          }))}
          value={end}
          onChange={setEnd}
        />
      )}
      <Toggle label="Paid now" value={paysNow} onChange={setPaysNow} />
    </Sheet>
  );
}
