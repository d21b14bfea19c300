export { errorMessage } from '@/lib/error-message';
export { call, callQuietly, isServerAt, onSlowWrite, upload } from './call';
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
export { type PagedQuery, usePagedQuery, useServerStatus, useWrite } from './hooks';
export { newId } from './ids';
export { invalidate, invalidateAll, persistOptions, queryClient } from './query-client';
