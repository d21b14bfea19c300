export { signOut } from '@/api';
export { useSessionCookie } from './cookie';
export {
  openAfterSignIn,
  openPendingLink,
  pendingLink,
  signUpThenOpen,
  useKeepPendingLink,
} from './pending-link';
export { MeContext, rememberMe, signIn, useIsStaff, useMe, useMeQuery, useUpdateMe } from './session';
