import { useIsOnline } from '@/api';

export type Disabling = {
  disabled?: boolean;
  /** The control changes something on the server, so it is disabled offline. */
  writes?: boolean;
};

export function useIsDisabled({ disabled = false, writes = false }: Disabling): boolean {
  const online = useIsOnline();
  return disabled || (writes && !online);
}
