import type { ReactElement, ReactNode } from 'react';

/** Phones mount a tab when it is first opened, and detach it while another is open. */
export const MOUNTS_ON_FIRST_VISIT = true;

export function TabScene({ children }: { children: ReactElement }): ReactNode {
  return children;
}
