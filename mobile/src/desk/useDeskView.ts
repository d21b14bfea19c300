import { type StaffBooking, id, localDate, openingDateOf } from '@sports-complex/contract';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useNow } from '@/api';
import { useCatalog } from '@/complex';

export type DeskLink = { date?: string; booking?: string };

export type DeskView = {
  today: string;
  date: string;
  chosenId?: string;
  showDay(date: string): void;
  choose(booking: StaffBooking | null): void;
};

/** A new address redraws every navigator, so it waits until staff pause. */
const ADDRESS_DELAY_MS = 1000;

/** With no date the desk follows the day that is running, across midnight too. */
export function useDeskView(link: DeskLink): DeskView {
  const catalog = useCatalog();
  const isFocused = useIsFocused();
  const today = openingDateOf(catalog, useNow());
  const [picked, setPicked] = useState(localDate.safeParse(link.date).data);
  const [chosenId, setChosenId] = useState(id.safeParse(link.booking).data);

  useEffect(() => {
    if (!isFocused || (picked === link.date && chosenId === link.booking)) return;
    const timer = setTimeout(() => router.setParams({ date: picked, booking: chosenId }), ADDRESS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isFocused, picked, chosenId, link.date, link.booking]);

  const showDay = (date: string): void => setPicked(date === today ? undefined : date);
  return {
    today,
    date: picked ?? today,
    chosenId,
    showDay,
    choose: (booking) => setChosenId(booking?.id),
  };
}
