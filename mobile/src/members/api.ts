import {
  type ImportReport,
  type Member,
  type MemberBooking,
  type MemberChanges,
  type MemberDetail,
  type MemberFilter,
  type NewMember,
  type Page,
  type SignInCode,
  memberImportRoutes,
  memberRoutes,
} from '@sports-complex/contract';
import { type FileToSend, call, download, upload } from '@/api';
import { saveFile } from '@/files';

/** A screenful opens at once, and then whoever asks for more gets plenty. */
const PAGE_SIZES = { first: 15, later: 100 };
const BOOKINGS_PAGE_SIZE = 5;

export function fetchMembers(q: string, filter: MemberFilter, cursor?: string): Promise<Page<Member>> {
  const limit = cursor ? PAGE_SIZES.later : PAGE_SIZES.first;
  return call(memberRoutes.list, { query: { q, filter, cursor, limit } });
}

export function fetchMember(id: string): Promise<MemberDetail> {
  return call(memberRoutes.read, { params: { id } });
}

export function fetchBookingsOf(
  id: string,
  when: 'upcoming' | 'past',
  cursor?: string,
): Promise<Page<MemberBooking>> {
  return call(memberRoutes.bookings, { params: { id }, query: { when, cursor, limit: BOOKINGS_PAGE_SIZE } });
}

export function addMember(body: NewMember): Promise<Member> {
  return call(memberRoutes.add, { body });
}

export function updateMember(id: string, body: MemberChanges): Promise<Member> {
  return call(memberRoutes.update, { params: { id }, body });
}

export async function suspendMembers(user_ids: string[]): Promise<number> {
  return (await call(memberRoutes.suspend, { body: { user_ids } })).suspended;
}

export function mergeMember(id: string, into_id: string): Promise<Member> {
  return call(memberRoutes.merge, { params: { id }, body: { into_id } });
}

export function issueCode(id: string): Promise<SignInCode> {
  return call(memberRoutes.issueCode, { params: { id } });
}

export function sendList(list: FileToSend, { preview }: { preview: boolean }): Promise<ImportReport> {
  return upload(memberImportRoutes.import, list, { query: { preview: preview ? 'true' : 'false' } });
}

export async function saveMemberList(today: string): Promise<void> {
  const content = await download(memberImportRoutes.export);
  await saveFile({ name: `members-${today}.csv`, type: 'text/csv', content });
}
