import {
  type EventDetail,
  type EventFields,
  type EventPhoto,
  type EventsQuery,
  type ListedEvent,
  type Page,
  type PaymentOutcome,
  type Registration,
  eventRoutes,
  paymentRoutes,
  registrationRoutes,
} from '@sports-complex/contract';
import { call } from '@/api';

export type When = EventsQuery['when'];

export const eventsApi = {
  list: (when: When, cursor?: string): Promise<Page<ListedEvent>> =>
    call(eventRoutes.list, { query: { when, cursor } }),
  read: (id: string): Promise<EventDetail> => call(eventRoutes.read, { params: { id } }),
  create: (body: EventFields): Promise<EventDetail> => call(eventRoutes.create, { body }),
  update: (id: string, body: EventFields): Promise<EventDetail> =>
    call(eventRoutes.update, { params: { id }, body }),
  remove: (id: string): Promise<unknown> => call(eventRoutes.remove, { params: { id } }),
  photos: (id: string, cursor?: string): Promise<Page<EventPhoto>> =>
    call(eventRoutes.photos, { params: { id }, query: { cursor } }),
  addPhoto: (id: string, url: string): Promise<EventPhoto> =>
    call(eventRoutes.addPhoto, { params: { id }, body: { url } }),
  removePhoto: (id: string): Promise<unknown> => call(eventRoutes.removePhoto, { params: { id } }),
};

export const registrationsApi = {
  create: (eventId: string, partner_id?: string): Promise<Registration> =>
    call(registrationRoutes.create, { params: { id: eventId }, body: { partner_id } }),
  invite: (id: string, partner_id: string): Promise<Registration> =>
    call(registrationRoutes.invite, { params: { id }, body: { partner_id } }),
  accept: (id: string): Promise<Registration> => call(registrationRoutes.accept, { params: { id } }),
  decline: (id: string): Promise<Registration> => call(registrationRoutes.decline, { params: { id } }),
  cancel: (id: string): Promise<Registration> => call(registrationRoutes.cancel, { params: { id } }),
  pay: (registration_id: string): Promise<PaymentOutcome> =>
    call(paymentRoutes.pay, { body: { registration_id } }),
  listAll: (eventId: string, cursor?: string): Promise<Page<Registration>> =>
    call(registrationRoutes.listAll, { params: { id: eventId }, query: { cursor } }),
  add: (eventId: string, user_id: string, partner_id?: string): Promise<Registration> =>
    call(registrationRoutes.add, { params: { id: eventId }, body: { user_id, partner_id } }),
  remove: (id: string): Promise<Registration> => call(registrationRoutes.remove, { params: { id } }),
  markPaid: (id: string): Promise<Registration> => call(registrationRoutes.markPaid, { params: { id } }),
};
