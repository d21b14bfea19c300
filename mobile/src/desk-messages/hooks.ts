import { type DeskMessage, type DeskMessageStatus, deskMessageRoutes } from '@sports-complex/contract';
import { type UseMutationResult, useQuery } from '@tanstack/react-query';
import { type PagedQuery, call, usePagedQuery, useWrite } from '@/api';

type Writing<Variables> = UseMutationResult<unknown, Error, Variables>;

export function useSendMessage(onSuccess: () => void): Writing<{ text: string }> {
  return useWrite((body) => call(deskMessageRoutes.send, { body }), {
    outdates: ['chat'],
    silent: true,
    onSuccess,
  });
}

export function useWaitingMessageCount(): number {
  const waiting = useQuery({
    queryKey: ['desk_messages', 'count'],
    queryFn: () => call(deskMessageRoutes.waiting),
  });
  return waiting.data?.count ?? 0;
}

export function useMessages(status: DeskMessageStatus): PagedQuery<DeskMessage> {
  return usePagedQuery(['desk_messages', 'list', status], (cursor) =>
    call(deskMessageRoutes.list, { query: { status, cursor } }),
  );
}

export function useReply(id: string, onSuccess: () => void): Writing<{ text: string }> {
  return useWrite((body) => call(deskMessageRoutes.reply, { params: { id }, body }), {
    outdates: ['desk_messages'],
    success: 'Reply sent',
    silent: true,
    onSuccess,
  });
}

export function useCloseMessage(id: string): Writing<void> {
  return useWrite(() => call(deskMessageRoutes.close, { params: { id } }), { outdates: ['desk_messages'] });
}
