import { type AcceptedOrder, type Orderer, type PlaceOrder, judgeOrder } from '@sports-complex/contract';
import type { Catalog, Resource } from '../complex';
import { ApiError } from '../core/errors';
import type { Occupancy } from './occupancy';

/**
 * Judges an order and throws its refusal. `occupancy` comes from `loadSurroundings`.
 * `checkMember` throws for the member's own limits, which come after the other rules and before a conflict.
 */
export function acceptOrder(
  catalog: Catalog,
  occupancy: Occupancy,
  order: PlaceOrder,
  { checkMember, ...orderer }: Orderer & { checkMember?: (resource: Resource) => void },
): AcceptedOrder {
  const verdict = judgeOrder(catalog, occupancy.on(order.resource_id), order, orderer);
  const resource = catalog.resources.get(order.resource_id);
  if (resource && (!verdict.refusal || verdict.refusal.status === 409)) checkMember?.(resource);
  if (!verdict.refusal) return verdict;
  const { status, code, message, details } = verdict.refusal;
  throw new ApiError(status, code, message, details);
}
