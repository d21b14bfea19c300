import { endSession } from './call';
import { setToken, useDevice } from './device';

/** Tells the server of each sign-out that it hasn't heard of yet. */
export async function reportSignOuts(): Promise<void> {
  for (const token of useDevice.getState().tokensToEnd) {
    if (!(await endSession(token))) return;
    useDevice.setState(({ tokensToEnd }) => ({
      tokensToEnd: tokensToEnd.filter((other) => other !== token),
    }));
  }
}

/** Signs out of this device at once. Offline, the session ends when the server is next reached. */
export function signOut(): void {
  const { token, tokensToEnd } = useDevice.getState();
  if (token) useDevice.setState({ tokensToEnd: [...tokensToEnd, token] });
  setToken(null);
  void reportSignOuts();
}

export function isSigningOut(): boolean {
  return useDevice.getState().tokensToEnd.length > 0;
}
