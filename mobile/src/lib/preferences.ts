import type { PayMethod, Sport } from '@sports-complex/contract';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceStorage } from './device-storage';

type Preferences = {
  sport: Sport | null;
  range: { from: number; to: number } | null;
  minutes: number | null;
  covered: boolean;
  courtsView: 'grid' | 'times';
  payMethod: PayMethod;
};

const AT_FIRST: Preferences = {
  sport: null,
  range: null,
  minutes: null,
  covered: false,
  courtsView: 'grid',
  payMethod: 'desk',
};

/** The choices that this device remembers between bookings. */
export const usePreferences = create(
  persist(() => AT_FIRST, {
    name: 'preferences',
    storage: createJSONStorage(() => deviceStorage),
  }),
);

export function remember(choices: Partial<Preferences>): void {
  usePreferences.setState(choices);
}

export function forgetPreferences(): void {
  usePreferences.setState(usePreferences.getInitialState());
}
