import { useSyncExternalStore } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceStorage } from '@/lib/device-storage';
import { forgetPreferences } from '@/lib/preferences';
import { forgetAccountData } from './query-client';

type Device = {
  token: string | null;
  /** Sessions that were signed out of while the server couldn't be told. */
  tokensToEnd: string[];
  typedAddress: string;
  /** How far the server's clock is ahead of this device's. */
  clockOffset: number;
};

/** What this device remembers between launches, apart from cached replies. */
export const useDevice = create<Device>()(
  persist((): Device => ({ token: null, tokensToEnd: [], typedAddress: '', clockOffset: 0 }), {
    name: 'device',
    storage: createJSONStorage(() => deviceStorage),
  }),
);

const fixedAddress =
  Platform.OS === 'web' ? globalThis.location?.origin : process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');

export const canChooseServer = !fixedAddress;

export function useIsDeviceLoaded(): boolean {
  return useSyncExternalStore(useDevice.persist.onFinishHydration, useDevice.persist.hasHydrated);
}

/** For code that runs with no screen. */
export async function loadDevice(): Promise<void> {
  if (!useDevice.persist.hasHydrated()) await useDevice.persist.rehydrate();
}

/** Empty until a phone has been told where its complex's server is. */
export function useServerAddress(): string {
  return useDevice(({ typedAddress }) => fixedAddress || typedAddress);
}

export function setServerAddress(typedAddress: string): void {
  useDevice.setState({ typedAddress });
}

export function serverUrl(path: string): string {
  return `${fixedAddress || useDevice.getState().typedAddress}${path}`;
}

export function useToken(): string | null {
  return useDevice(({ token }) => token);
}

export function currentToken(): string | null {
  return useDevice.getState().token;
}

/** The next account inherits neither this one's cache nor its choices. */
export function setToken(token: string | null): void {
  useDevice.setState({ token });
  forgetAccountData();
  if (!token) forgetPreferences();
}

export function authHeaders(): Record<string, string> {
  const token = currentToken();
  return token ? { authorization: `Bearer ${token}` } : {};
}
