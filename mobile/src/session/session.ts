import { type ProfileChanges, type SignedIn, type User, accountRoutes } from '@sports-complex/contract';
import { type UseMutationResult, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { call, queryClient, setToken, useToken, useWrite } from '@/api';

const ME_KEY = ['me'] as const;

export const MeContext = createContext<User | null>(null);

export function rememberMe(user: User): void {
  queryClient.setQueryData(ME_KEY, user);
}

export function signIn({ token, user }: SignedIn): void {
  setToken(token);
  rememberMe(user);
}

export function useMeQuery(): UseQueryResult<User> {
  return useQuery({ queryKey: ME_KEY, queryFn: () => call(accountRoutes.me), enabled: useToken() !== null });
}

export function useMe(): User {
  const me = use(MeContext);
  if (!me) throw new Error('The member is known only to signed-in screens');
  return me;
}

export function useIsStaff(): boolean {
  return useMe().role === 'staff';
}

export function useUpdateMe({ silent = false } = {}): UseMutationResult<User, Error, ProfileChanges> {
  return useWrite((body: ProfileChanges) => call(accountRoutes.updateMe, { body }), {
    silent,
    onSuccess: rememberMe,
  });
}
