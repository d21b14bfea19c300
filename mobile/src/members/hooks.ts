import {
  type LedgerEntry,
  type Member,
  type MemberChanges,
  type MemberDetail,
  type MemberFilter,
  type SignInCode,
  memberRoutes,
} from '@sports-complex/contract';
import { type UseMutationResult, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { type PagedQuery, call, newId, usePagedQuery, useWrite } from '@/api';

const LEDGER_PAGE_SIZE = 10;

export function useMembers(q: string, filter: MemberFilter): PagedQuery<Member> {
  return usePagedQuery(
    ['members', 'list', filter, q],
    (cursor) => call(memberRoutes.list, { query: { q, filter, cursor } }),
    {
      keepPrevious: true,
    },
  );
}

export function useMember(id: string): UseQueryResult<MemberDetail> {
  return useQuery({
    queryKey: ['members', 'one', id],
    queryFn: () => call(memberRoutes.read, { params: { id } }),
  });
}

export function useMemberLedger(id: string): PagedQuery<LedgerEntry> {
  return usePagedQuery(['members', 'ledger', id], (cursor) =>
    call(memberRoutes.ledger, { params: { id }, query: { cursor, limit: LEDGER_PAGE_SIZE } }),
  );
}

export function useUpdateMember(id: string): UseMutationResult<Member, Error, MemberChanges> {
  return useWrite((body: MemberChanges) => call(memberRoutes.update, { params: { id }, body }), {
    outdates: ['members', 'me'],
    success: 'Saved',
  });
}

/** Good for one change: sending it again after a lost reply doesn't make it twice. */
export function useChangeCredit(id: string): UseMutationResult<Member, Error, number> {
  const [headers] = useState(() => ({ 'idempotency-key': newId() }));
  return useWrite(
    (amount_cents: number) =>
      call(memberRoutes.changeCredit, { params: { id }, headers, body: { amount_cents } }),
    {
      outdates: ['members'],
      silent: true,
    },
  );
}

export function useIssueCode(id: string): UseMutationResult<SignInCode, Error, void> {
  return useWrite(() => call(memberRoutes.issueCode, { params: { id } }), { outdates: ['members'] });
}
