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
