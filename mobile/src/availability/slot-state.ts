import { type Grid, type Place, type Span, overlaps } from '@sports-complex/contract';

export function sharesSlot(a: Place, b: Place): boolean {
  return a.resource_id === b.resource_id && overlaps(a, b);
}

export function placeAt(resourceId: string, { starts_at, ends_at }: Span): Place {
  return { resource_id: resourceId, starts_at, ends_at };
}

export function blockReasonAt(grid: Grid, place: Place): string {
  return grid.blocks.find((block) => sharesSlot(block, place))?.reason ?? 'Closed';
}
