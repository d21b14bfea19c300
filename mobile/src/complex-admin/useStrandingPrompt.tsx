import { type DeskBooking, bookingsAffectedDetails } from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { isApiError } from '@/api';
import { StrandingSheet } from './components/StrandingSheet';

export type Change<T> = (query: { cancel_affected?: 'true' }) => Promise<T>;

export type StrandingPrompt = {
  /** Sends a change, asking first if it would cancel bookings. Null when staff choose to keep them. */
  guard<T>(change: Change<T>): Promise<T | null>;
  /** Render this inside the sheet that asks, if one does: iOS stacks modals only when they are nested. */
  prompt: ReactElement;
};

type Question = { bookings: DeskBooking[]; answer?(goAhead: boolean): void };

export function useStrandingPrompt(): StrandingPrompt {
  const [{ bookings, answer }, setQuestion] = useState<Question>({ bookings: [] });

  async function guard<T>(change: Change<T>): Promise<T | null> {
    try {
      return await change({});
    } catch (error) {
      if (!isApiError(error) || error.code !== 'bookings_affected') throw error;
      const affected = bookingsAffectedDetails.parse(error.body);
      const goAhead = await new Promise<boolean>((resolve) => setQuestion({ ...affected, answer: resolve }));
      setQuestion({ bookings: [] });
      return goAhead ? change({ cancel_affected: 'true' }) : null;
    }
  }

  return {
    guard,
    prompt: <StrandingSheet open={!!answer} bookings={bookings} onAnswer={(goAhead) => answer?.(goAhead)} />,
  };
}
