export {
  openAfterSignIn,
  openPendingLink,
  pendingLink,
  signUpThenOpen,
  useKeepPendingLink,
} from './pending-link';
export {
  MeContext,
  rememberMe,
  signIn,
  signOut,
  useIsStaff,
  useMe,
  useMeQuery,
  useUpdateMe,
} from './session';
