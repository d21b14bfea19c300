import type { EventDetail, EventPhoto, ListedEvent, Registration } from '@sports-complex/contract';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { usePagedQuery } from '@/api';
import { type When, eventsApi, registrationsApi } from './api';

type Paged<T> = ReturnType<typeof usePagedQuery<T>>;

export function useEvents(when: When): Paged<ListedEvent> {
  return usePagedQuery(['events', 'list', when], (cursor) => eventsApi.list(when, cursor));
}

export function useEvent(id: string): UseQueryResult<EventDetail> {
  return useQuery({ queryKey: ['events', 'one', id], queryFn: () => eventsApi.read(id) });
}

export function useEventPhotos(id: string): Paged<EventPhoto> {
  return usePagedQuery(['events', 'photos', id], (cursor) => eventsApi.photos(id, cursor));
}

export function useRegistrants(id: string): Paged<Registration> {
  return usePagedQuery(['events', 'registrants', id], (cursor) => registrationsApi.listAll(id, cursor));
}
