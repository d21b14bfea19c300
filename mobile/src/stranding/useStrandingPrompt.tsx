import { type StaffBooking, bookingsAffectedDetails } from '@sports-complex/contract';
import { type ReactElement, useRef, useState } from 'react';
import { isApiError } from '@/api';
import { StrandingSheet } from './StrandingSheet';

type Consent = { cancel_affected?: 'true'; shown?: string };

export type Change<T> = (query: Consent) => Promise<T>;

export type StrandingPrompt = {
  /** Sends a change, asking first if it would cancel bookings. Null when staff choose to keep them. */
  guard<T>(change: Change<T>): Promise<T | null>;
  /** Render this inside the sheet that asks, if one does: iOS stacks modals only when they are nested. */
  prompt: ReactElement;
};

type Question = { bookings: StaffBooking[]; shown: string; isAgain: boolean; answer(goAhead: boolean): void };

export function useStrandingPrompt(): StrandingPrompt {
  const [question, setQuestion] = useState<Question>();

  // It outlives a lost reply, so that the next try is the very same call.
  const consent = useRef<Consent>({});

  async function guard<T>(change: Change<T>): Promise<T | null> {
    for (;;) {
      try {
        const reply = await change(consent.current);
        consent.current = {};
        return reply;
      } catch (error) {
        if (!isApiError(error) || error.code !== 'bookings_affected') throw error;
        const affected = bookingsAffectedDetails.parse(error.body);
        const isAgain = consent.current.shown !== undefined;
        const goAhead = await new Promise<boolean>((answer) => setQuestion({ ...affected, isAgain, answer }));
        setQuestion(undefined);
        consent.current = goAhead ? { cancel_affected: 'true', shown: affected.shown } : {};
        if (!goAhead) return null;
      }
    }
  }

  return {
    guard,
    prompt: (
      <>
        {question && (
          <StrandingSheet
            key={question.shown}
            bookings={question.bookings}
            isAgain={question.isAgain}
            onAnswer={question.answer}
          />
        )}
      </>
    ),
  };
}
