import {
  type Grid,
  type Place,
  type ResourceType,
  bookingRoutes,
  formatLength,
  formatSpan,
  minutesIn,
  priceOf,
} from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { call, errorMessage, newId, useNow, useWrite } from '@/api';
import { freeLengths } from '@/availability';
import { Button, ChoiceField, Notice, Sheet, Text } from '@/components/ui';
import { useCalendar, useComplex, useMoney } from '@/complex';
import { DESK_TOPICS } from '../api';
import { type DeskPlayer, PlayerChoice } from './PlayerChoice';

type Props = { grid: Grid; type: ResourceType; start: Place; onBlock(place: Place): void; onClose(): void };

export function NewBookingSheet({ grid, type, start, onBlock, onClose }: Props): ReactElement | null {
  const { courts, kiosks } = useComplex();
  const calendar = useCalendar();
  const money = useMoney();
  const lengths = freeLengths(grid, start, { now: useNow(), asStaff: true });
  const [end, setEnd] = useState(start.ends_at);
  const [player, setPlayer] = useState<DeskPlayer>();
  const [attempt] = useState(newId);
  const place = { ...start, ends_at: end };
  const book = useWrite(
    ({ id, name }: DeskPlayer) =>
      call(bookingRoutes.create, {
        headers: { 'idempotency-key': attempt },
        body: {
          ...place,
          resource_type: type,
          pay_method: 'desk',
          ...(id ? { user_id: id } : { walk_in_name: name }),
        },
      }),
    { outdates: [...DESK_TOPICS], silent: true, onSuccess: onClose },
  );
  const resource = [...courts, ...kiosks].find(({ id }) => id === start.resource_id);
  if (!resource) return null;

  return (
    <Sheet
      open
      tall
      title={resource.name}
      onClose={onClose}
      footer={
        <Button
          label={`Book · ${money(priceOf(resource, place))}`}
          writes
          disabled={!player}
          loading={book.isPending}
          onPress={() => player && book.mutate(player)}
        />
      }
    >
      <Text tone="muted">{formatSpan(calendar, place)}</Text>
      {book.error && <Notice tone="danger" message={errorMessage(book.error)} />}
      {lengths.length > 1 && (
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
      <PlayerChoice value={player} onChange={setPlayer} />
      <Button
        label="Block this time instead"
        icon="ban-outline"
        variant="ghost"
        size="small"
        writes
        onPress={() => onBlock(place)}
      />
    </Sheet>
  );
}
