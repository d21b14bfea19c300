import {
  type RouteInput,
  type StandingBooking,
  type StandingWeeks,
  standingRoutes,
} from '@sports-complex/contract';
import { call } from '@/api';

export type StandingOrder = RouteInput<typeof standingRoutes.create>['body'];
export type Renewal = RouteInput<typeof standingRoutes.renew>['body'] & { id: string };

export async function fetchAll(): Promise<StandingBooking[]> {
  return (await call(standingRoutes.list)).items;
}

export function fetchOne(id: string): Promise<StandingBooking & StandingWeeks> {
  return call(standingRoutes.read, { params: { id } });
}

export function start(body: StandingOrder): Promise<StandingWeeks> {
  return call(standingRoutes.create, { body });
}

export function renew({ id, ...body }: Renewal): Promise<StandingWeeks> {
  return call(standingRoutes.renew, { params: { id }, body });
}

export function end({ id, from }: { id: string; from: string }): Promise<StandingWeeks> {
  return call(standingRoutes.end, { params: { id }, body: { from } });
}
