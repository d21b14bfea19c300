import type {
  EventDetail,
  EventFields,
  EventPhoto,
  ListedEvent,
  Player,
  Registration,
  Topic,
} from '@sports-complex/contract';
import { type UseMutationResult, type UseQueryResult, skipToken, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type PagedQuery, usePagedQuery, useWrite } from '@/api';
import { goBack, toast } from '@/components/ui';
import { type EventEdit, type When, eventsApi, registrationsApi } from './api';
import { STATUS_HEADLINES } from './wording';

type Writing<Variables> = UseMutationResult<unknown, Error, Variables>;

/** A place brings a fee with it, and losing one a refund. */
const outdates: Topic[] = ['events', 'money', 'me'];

function announce({ status }: Registration): void {
  toast.success(STATUS_HEADLINES[status]);
}

export function useEvents(when: When): PagedQuery<ListedEvent> {
  return usePagedQuery(['events', 'list', when], (cursor) => eventsApi.list(when, cursor));
}

export function useEvent(id: string): UseQueryResult<EventDetail> {
  return useQuery({ queryKey: ['events', 'one', id], queryFn: () => eventsApi.read(id) });
}

export function useEventPhotos(id: string): PagedQuery<EventPhoto> {
  return usePagedQuery(['events', 'photos', id], (cursor) => eventsApi.photos(id, cursor));
}

/** The player whom a link names as the partner. */
export function useSuggestedPartner(id: string | undefined): UseQueryResult<Player> {
  return useQuery({
    queryKey: ['friends', 'partner', id],
    queryFn: id ? () => eventsApi.player(id) : skipToken,
  });
}

export function useRegistrants(id: string): PagedQuery<Registration> {
  return usePagedQuery(['events', 'registrants', id], (cursor) => registrationsApi.listAll(id, cursor));
}

export function useRegister(event: ListedEvent): Writing<string | undefined> {
  return useWrite((partnerId) => registrationsApi.create(event, partnerId), {
    outdates,
    onSuccess: announce,
  });
}

export function useInvitePartner(id: string): Writing<string> {
  return useWrite((partnerId) => registrationsApi.invite(id, partnerId), {
    outdates,
    success: 'Invite sent',
  });
}

export function useAcceptInvite({ fee_cents }: ListedEvent): Writing<string> {
  return useWrite((id) => registrationsApi.accept(id, fee_cents), { outdates, onSuccess: announce });
}

export function useDeclineInvite(): Writing<string> {
  return useWrite(registrationsApi.decline, { outdates, success: 'Invite declined' });
}

export function useCancelRegistration(id: string): Writing<{ expects_refund: boolean }> {
  return useWrite((body) => registrationsApi.cancel(id, body), { outdates, onSuccess: announce });
}

export function useAddPhoto(eventId: string): Writing<string> {
  return useWrite((url) => eventsApi.addPhoto(eventId, url), {
    outdates: ['events'],
    success: 'Photo added',
  });
}

export function useRemovePhoto(): Writing<string> {
  return useWrite(eventsApi.removePhoto, { outdates: ['events'], success: 'Photo removed' });
}

export function useCreateEvent(): Writing<EventFields> {
  return useWrite(eventsApi.create, {
    outdates,
    silent: true,
    success: 'Event added',
    onSuccess: ({ id }) => router.replace(`/admin/events/${id}`),
  });
}

export function useUpdateEvent(id: string): Writing<EventEdit> {
  return useWrite((edit) => eventsApi.update(id, edit), {
    outdates,
    silent: true,
    success: 'Event saved',
    onSuccess: () => goBack(`/admin/events/${id}`),
  });
}

export function useRemoveEvent(): Writing<string> {
  return useWrite(eventsApi.remove, {
    outdates,
    success: 'Event removed',
    onSuccess: () => router.dismissTo('/admin/events'),
  });
}

export function useAddRegistrant(eventId: string): Writing<{ user_id: string; partner_id?: string | null }> {
  return useWrite((registrant) => registrationsApi.add(eventId, registrant), { outdates, success: 'Added' });
}

export function useRemoveRegistrant(): Writing<string> {
  return useWrite(registrationsApi.remove, { outdates, success: 'Registration removed' });
}
