import {
  type ComplexProfile,
  type Court,
  type CourtChanges,
  type HouseRules,
  type Kiosk,
  type OpeningHours,
  type PriceRow,
  complexRoutes,
} from '@sports-complex/contract';
import { call } from '@/api';
import type { Change } from '@/stranding';

type KioskFields = Omit<Kiosk, 'id'>;

export function changeProfile(body: Partial<ComplexProfile>): Change<ComplexProfile> {
  return (query) => call(complexRoutes.update, { query, body });
}

export function changeRules(body: Partial<HouseRules>): Change<HouseRules> {
  return () => call(complexRoutes.setRules, { body });
}

export function setHours(items: OpeningHours[]): Change<unknown> {
  return (query) => call(complexRoutes.setHours, { query, body: { items } });
}

export function setPrices(items: PriceRow[]): Change<unknown> {
  return () => call(complexRoutes.setPrices, { body: { items } });
}

export function addCourt(body: Omit<Court, 'id'> & CourtChanges): Change<Court> {
  return () => call(complexRoutes.createCourt, { body });
}

export function changeCourt(id: string, body: CourtChanges): Change<Court> {
  return (query) => call(complexRoutes.updateCourt, { params: { id }, query, body });
}

export function addKiosk(body: KioskFields): Change<Kiosk> {
  return () => call(complexRoutes.createKiosk, { body });
}

export function changeKiosk(id: string, body: Partial<KioskFields>): Change<Kiosk> {
  return (query) => call(complexRoutes.updateKiosk, { params: { id }, query, body });
}

export function removeResource(resource: Court | Kiosk): Change<unknown> {
  const route = 'sport' in resource ? complexRoutes.removeCourt : complexRoutes.removeKiosk;
  return (query) => call(route, { params: { id: resource.id }, query });
}
