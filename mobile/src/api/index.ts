export { errorMessage } from '@/lib/error-message';
export { call, callQuietly, download, isServerAt, onSlowWrite, upload } from './call';
export { now, syncClock, useNow } from './clock';
export { checkServer, useIsOnline, watchConnectivity } from './connectivity';
export {
  authHeaders,
  canChooseServer,
  currentToken,
  loadDevice,
  serverUrl,
  setServerAddress,
  setToken,
  useIsDeviceLoaded,
  useServerAddress,
  useToken,
} from './device';
export { ApiError, isApiError } from './errors';
export type { FileToSend } from './file-to-send';
export { type PagedQuery, usePagedQuery, useServerStatus, useWrite } from './hooks';
export { newId } from './ids';
export { invalidate, invalidateAll, persistOptions, queryClient, whenQuiet } from './query-client';
export { asOneAction } from './retry-keys';
export { isSigningOut, signOut } from './sign-out';
