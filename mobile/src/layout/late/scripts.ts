import { type ComponentType, createContext, useEffect } from 'react';
import { create } from 'zustand';
import { useIsOnline } from '@/api';

type Audience = 'member' | 'staff';
type Routes = { (file: string): { default: ComponentType }; keys(): string[] };
type Script = { data: Routes | undefined; error: string | null; isFetching: boolean };

const IMPORTS = { member: () => import('./member-screens'), staff: () => import('./staff-screens') };
const LOADING: Script = { data: undefined, error: null, isFetching: true };

const useScripts = create<Record<Audience, Script>>(() => ({ member: LOADING, staff: LOADING }));

/** The folder under `app/(app)` that holds the nearest navigator's routes. */
export const RouteFolder = createContext('.');

async function load(audience: Audience): Promise<void> {
  if (useScripts.getState()[audience].data) return;
  useScripts.setState({ [audience]: LOADING });
  const outcome = await IMPORTS[audience]().then(
    ({ routes }) => ({ data: routes }),
    () => ({ error: 'Check your connection.' }),
  );
  useScripts.setState({ [audience]: { ...LOADING, ...outcome, isFetching: false } });
}

/** Fetches the script with these people's screens, once. React's `lazy` would hold each screen back 300 ms. */
export function useScript(audience: Audience): Script & { refetch: () => unknown } {
  const online = useIsOnline();
  useEffect(() => void load(audience), [audience, online]);
  return { ...useScripts((scripts) => scripts[audience]), refetch: () => load(audience) };
}
