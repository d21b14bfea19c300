import {
  type ImportReport,
  type Member,
  type MemberBooking,
  type MemberChanges,
  type MemberDetail,
  type MemberFilter,
  type NewMember,
  type SignInCode,
  countOf,
} from '@sports-complex/contract';
import { type UseMutationResult, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type FileToSend, type PagedQuery, usePagedQuery, useWrite } from '@/api';
import { toast } from '@/components/ui';
import { useAfterPause } from '@/lib/useAfterPause';
import {
  addMember,
  fetchBookingsOf,
  fetchMember,
  fetchMembers,
  issueCode,
  mergeMember,
  saveMemberList,
  sendList,
  suspendMembers,
  updateMember,
} from './api';

export function useMembers(typed: string, filter: MemberFilter): PagedQuery<Member> {
  const q = useAfterPause(typed.trim());
  return usePagedQuery(['members', 'list', filter, q], (cursor) => fetchMembers(q, filter, cursor), {
    keepPrevious: true,
  });
}

export function useMember(id: string): UseQueryResult<MemberDetail> {
  return useQuery({
    queryKey: ['members', 'one', id],
    queryFn: () => fetchMember(id),
    refetchOnMount: 'always',
  });
}

export function useMemberBookings(id: string, when: 'upcoming' | 'past'): PagedQuery<MemberBooking> {
  return usePagedQuery(['desk', 'member', id, when], (cursor) => fetchBookingsOf(id, when, cursor));
}

export function useAddMember(): UseMutationResult<Member, Error, NewMember> {
  return useWrite(addMember, {
    outdates: ['members', 'friends'],
    silent: true,
    success: 'Member added',
  });
}

export function useUpdateMember(
  id: string,
  { silent = false } = {},
): UseMutationResult<Member, Error, MemberChanges> {
  return useWrite((changes: MemberChanges) => updateMember(id, changes), {
    outdates: ['members', 'me', 'desk', 'money'],
    success: 'Saved',
    silent,
  });
}

export function useSuspendMembers(onDone: () => void): UseMutationResult<number, Error, string[]> {
  return useWrite(suspendMembers, {
    outdates: ['members'],
    onSuccess(count) {
      toast.success(`${countOf(count, 'member')} suspended`);
      onDone();
    },
  });
}

export function useMergeMember(id: string): UseMutationResult<Member, Error, string> {
  return useWrite((intoId: string) => mergeMember(id, intoId), {
    outdates: ['desk', 'money'],
    success: 'Accounts merged',
    onSuccess: (kept) => router.replace(`/admin/members/${kept.id}`),
  });
}

export function useIssueCode(id: string): UseMutationResult<SignInCode, Error, void> {
  return useWrite(() => issueCode(id), { outdates: ['members'] });
}

export function usePreviewImport(): UseMutationResult<ImportReport, Error, FileToSend> {
  return useWrite((list: FileToSend) => sendList(list, { preview: true }), { silent: true });
}

export function useImportMembers(): UseMutationResult<ImportReport, Error, FileToSend> {
  return useWrite((list: FileToSend) => sendList(list, { preview: false }), {
    outdates: ['members', 'friends', 'money'],
    silent: true,
  });
}

/** Takes today's date, for the file's name. */
export function useExportMembers(): UseMutationResult<void, Error, string> {
  return useWrite(saveMemberList);
}
