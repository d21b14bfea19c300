import { DAY, type Place, type SlotStatus, type Span, overlaps, toInstant } from '@sports-complex/contract';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../db/schema';

/** A booking or a block. */
export type Occupant = Place & {
  id: string;
  status: Exclude<SlotStatus, 'free'>;
  hold_expires_at: string | null;
  series_id: string | null;
  reason: string | null;
};

/** A booking lies in one day's opening hours, which a clock change can stretch. That bounds the index scan. */
const LONGEST_BOOKING = sql`interval '26 hours'`;
const PRECEDENCE: SlotStatus[] = ['free', 'held', 'booked', 'blocked'];

/** What stands on some places at one moment. A lapsed hold is free, swept or not. */
export class Occupancy {
  readonly #byResource = new Map<string, Occupant[]>();
  readonly occupants: Occupant[] = [];
  readonly hasLapsedHolds: boolean = false;

  constructor(
    occupants: Iterable<Occupant>,
    readonly revision: number,
    now: number,
  ) {
    const instant = toInstant(now);
    for (const occupant of occupants) {
      if (occupant.hold_expires_at && occupant.hold_expires_at <= instant) this.hasLapsedHolds = true;
      else this.add(occupant);
    }
  }

  add(occupant: Occupant): void {
    this.occupants.push(occupant);
    const others = this.#byResource.get(occupant.resource_id);
    if (others) others.push(occupant);
    else this.#byResource.set(occupant.resource_id, [occupant]);
  }

  on(resourceId: string): readonly Occupant[] {
    return this.#byResource.get(resourceId) ?? [];
  }

  statusOf(resourceId: string, span: Span): SlotStatus {
    let status: SlotStatus = 'free';
    for (const occupant of this.on(resourceId)) {
      if (!overlaps(occupant, span)) continue;
      if (PRECEDENCE.indexOf(occupant.status) > PRECEDENCE.indexOf(status)) status = occupant.status;
    }
    return status;
  }
}

function asRows(places: Place[]): RawBuilder<unknown> {
  const bare = places.map(({ resource_id, starts_at, ends_at }) => ({ resource_id, starts_at, ends_at }));
  return sql`json_to_recordset(${JSON.stringify(bare)})
    as wanted (resource_id uuid, starts_at timestamptz, ends_at timestamptz)`;
}

/** One statement, so that the revision is that of the rows. */
async function loadWithin(db: Db, wanted: RawBuilder<unknown>, now: number): Promise<Occupancy> {
  // OFFSET 0 keeps each look-up on its index even when the planner has no statistics.
  const { rows } = await sql<{ revision: number } & (Occupant | { id: null })>`
    select revision.value as revision, found.*
    from revision left join (
      select occupant.*
      from ${wanted},
      lateral (
        select id, resource_id, starts_at, ends_at, case status when 'held' then status else 'booked' end as status,
          hold_expires_at, null::uuid as series_id, null as reason
        from bookings
        where resource_id = wanted.resource_id and status <> 'cancelled' and ends_at > wanted.starts_at
          and starts_at < wanted.ends_at and starts_at > wanted.starts_at - ${LONGEST_BOOKING}
        union all
        select id, resource_id, starts_at, ends_at, 'blocked', null, series_id, reason
        from blocks
        where resource_id = wanted.resource_id
          and tstzrange(starts_at, ends_at) && tstzrange(wanted.starts_at, wanted.ends_at)
        offset 0
      ) as occupant
    ) as found on true`.execute(db);
  const distinct = new Map(rows.flatMap((row) => (row.id === null ? [] : [[row.id, row] as const])));
  return new Occupancy(distinct.values(), rows[0]?.revision ?? 0, now);
}

/** What overlaps these places. */
export function loadOccupancy(db: Db, places: Place[], now: number): Promise<Occupancy> {
  return loadWithin(db, asRows(places), now);
}

/** All that bears on orders for these places: what shares their slots, and on a court that avoids gaps its day. */
export function loadSurroundings(db: Db, places: Place[], now: number): Promise<Occupancy> {
  // The rules refuse the rest, and looking them up could read years of history.
  const possible = places.filter(
    ({ starts_at, ends_at }) => starts_at < ends_at && Date.parse(ends_at) - Date.parse(starts_at) < 2 * DAY,
  );
  const widened = sql`(
    select resource_id, starts_at - reach as starts_at, ends_at + greatest(reach, interval '2 hours') as ends_at
    from ${asRows(possible)},
    lateral (
      select case when avoid_gaps then ${LONGEST_BOOKING} else interval '0' end as reach
      from resources where id = wanted.resource_id offset 0
    ) as court
  ) as wanted`;
  return loadWithin(db, widened, now);
}
