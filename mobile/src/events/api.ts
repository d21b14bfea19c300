import {
  type EventDetail,
  type EventFields,
  type EventPhoto,
  type EventsQuery,
  type ListedEvent,
  type Page,
  type Player,
  type Registration,
  type RouteInput,
  eventRoutes,
  rankingRoutes,
  registrationRoutes,
} from '@sports-complex/contract';
import { call } from '@/api';

export type When = EventsQuery['when'];

export type EventEdit = Omit<RouteInput<typeof eventRoutes.update>, 'params'>;

export const eventsApi = {
  list: (when: When, cursor?: string): Promise<Page<ListedEvent>> =>
    call(eventRoutes.list, { query: { when, cursor } }),
  read: (id: string): Promise<EventDetail> => call(eventRoutes.read, { params: { id } }),
  create: (body: EventFields): Promise<EventDetail> => call(eventRoutes.create, { body }),
  update: (id: string, edit: EventEdit): Promise<EventDetail> =>
    call(eventRoutes.update, { params: { id }, ...edit }),
  remove: (id: string): Promise<unknown> => call(eventRoutes.remove, { params: { id } }),
  photos: (id: string, cursor?: string): Promise<Page<EventPhoto>> =>
    call(eventRoutes.photos, { params: { id }, query: { cursor } }),
  addPhoto: (id: string, url: string): Promise<EventPhoto> =>
    call(eventRoutes.addPhoto, { params: { id }, body: { url } }),
  removePhoto: (id: string): Promise<unknown> => call(eventRoutes.removePhoto, { params: { id } }),
  player: (id: string): Promise<Player> => call(rankingRoutes.profile, { params: { id } }),
};

export const registrationsApi = {
  create: ({ id, fee_cents }: ListedEvent, partner_id?: string): Promise<Registration> =>
    call(registrationRoutes.create, { params: { id }, body: { partner_id, expected_fee_cents: fee_cents } }),
  invite: (id: string, partner_id: string): Promise<Registration> =>
    call(registrationRoutes.invite, { params: { id }, body: { partner_id } }),
  accept: (id: string, expected_fee_cents: number): Promise<Registration> =>
    call(registrationRoutes.accept, { params: { id }, body: { expected_fee_cents } }),
  decline: (id: string): Promise<Registration> => call(registrationRoutes.decline, { params: { id } }),
  cancel: (id: string, body: { expects_refund: boolean }): Promise<Registration> =>
    call(registrationRoutes.cancel, { params: { id }, body }),
  listAll: (eventId: string, cursor?: string): Promise<Page<Registration>> =>
    call(registrationRoutes.listAll, { params: { id: eventId }, query: { cursor } }),
  add: (eventId: string, body: { user_id: string; partner_id?: string | null }): Promise<Registration> =>
    call(registrationRoutes.add, { params: { id: eventId }, body }),
  remove: (id: string): Promise<Registration> => call(registrationRoutes.remove, { params: { id } }),
};
