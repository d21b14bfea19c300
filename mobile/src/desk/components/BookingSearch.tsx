import { MAX_SEARCH_LENGTH, type StaffBooking } from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { useNow } from '@/api';
import { QueryState, Section, Sheet, TextField } from '@/components/ui';
import { useAfterPause } from '@/lib/useAfterPause';
import { useBookingSearch, useOpenFirstFound } from '../hooks';
import { BookingRow } from './BookingRow';

type Props = { typed: string; onOpen(booking: StaffBooking): void };
type FieldProps = Props & { autoFocus?: boolean; onType(typed: string): void };

export function SearchField({ typed, autoFocus, onType, onOpen }: FieldProps): ReactElement {
  const openFirstFound = useOpenFirstFound(onOpen);
  return (
    <TextField
      label="Find a booking"
      hideLabel
      placeholder="Name or phone"
      icon="search"
      autoFocus={autoFocus}
      autoCorrect={false}
      maxLength={MAX_SEARCH_LENGTH}
      value={typed}
      onChangeText={onType}
      onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && onType('')}
      onSubmitEditing={() => openFirstFound(typed)}
    />
  );
}

export function SearchResults({ typed, onOpen }: Props): ReactElement {
  const now = useNow();
  const found = useBookingSearch(useAfterPause(typed.trim()));
  const isToCome = ({ ends_at }: StaffBooking): boolean => Date.parse(ends_at) > now;
  return (
    <QueryState
      query={found}
      empty={{
        icon: 'search-outline',
        title: 'No booking found',
        message: 'Try a surname, or part of a number.',
      }}
    >
      {(bookings) =>
        Object.entries({
          'To come': bookings.filter(isToCome),
          Earlier: bookings.filter((one) => !isToCome(one)),
        })
          .filter(([, listed]) => listed.length > 0)
          .map(([title, listed]) => (
            <Section key={title} title={title}>
              {listed.map((booking) => (
                <BookingRow key={booking.id} booking={booking} showsDay onOpen={onOpen} />
              ))}
            </Section>
          ))
      }
    </QueryState>
  );
}

/** On a phone, which has no room for the field beside the day. */
export function SearchSheet({ onOpen, onClose }: Pick<Props, 'onOpen'> & { onClose(): void }): ReactElement {
  const [typed, setTyped] = useState('');
  return (
    <Sheet open tall title="Search all days" onClose={onClose}>
      <SearchField autoFocus typed={typed} onType={setTyped} onOpen={onOpen} />
      {typed.trim() !== '' && <SearchResults typed={typed} onOpen={onOpen} />}
    </Sheet>
  );
}
