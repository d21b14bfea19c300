import type { CourtGrid, KioskGrid, SlotStatus } from './availability';
import { overlaps } from './calendar';
import type { SlotChanged } from './socket';

export type Grid = CourtGrid | KioskGrid;

type Column = { id: string; statuses: SlotStatus[] };

/**
 * The grid after a `slot.changed`. One commit can send several messages under one revision, so only
 * older ones are dropped. Whatever the message leaves alone keeps its identity, and so isn't redrawn.
 */
export function applySlotChange<G extends Grid>(grid: G, message: SlotChanged): G {
  if (message.revision < grid.revision) return grid;
  const isCovered = grid.slots.map((slot) => overlaps(slot, message));
  const columns: Column[] = 'courts' in grid ? grid.courts : grid.kiosks;
  const column = columns.find(({ id }) => id === message.resource_id);
  if (!column || !isCovered.includes(true)) return grid;

  const statuses = column.statuses.map((status, index) => (isCovered[index] ? message.status : status));
  return {
    ...grid,
    revision: message.revision,
    ['courts' in grid ? 'courts' : 'kiosks']: columns.map((other) =>
      other === column ? { ...column, statuses } : other,
    ),
  };
}
