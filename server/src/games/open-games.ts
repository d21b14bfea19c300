import {
  type OpenGame,
  type OpenGamesQuery,
  type Page,
  type Sport,
  equalShareOf,
  id,
  instant,
  openSpan,
  peopleIn,
  roomIn,
  toInstant,
} from '@sports-complex/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import { type StoredBooking, findBookings, readScene } from '../bookings';
import type { Services } from '../core/services';
import { readCursor, toPage } from '../db/paging';

export type Game = StoredBooking & { sport: Sport };

export function isGame(booking: StoredBooking): booking is Game {
  return booking.sport !== null;
}

/** Guests, walk-ins and members who have asked to be deleted are counted, but not named. */
export function asOpenGame(game: Game): OpenGame {
  const { id, resource_id, resource_name, sport, starts_at, ends_at, open_spots, open_note } = game;
  const players = game.seated
    .filter(({ hidden }) => !hidden)
    .map(({ id, name, photo_url }) => ({ id, name, photo_url }));
  // Someone who comes by the link, where no spot is open, makes the game one larger.
  const withReader = open_spots === 0 && roomIn(game) > 0 ? { ...game, open_spots: 1 } : game;
  return {
    id,
    resource_id,
    resource_name,
    sport,
    starts_at,
    ends_at,
    open_spots,
    open_note,
    players,
    guest_count: peopleIn(game) - players.length,
    share_cents: equalShareOf(withReader, game.currency),
  };
}

export async function listOpenGames(
  services: Services,
  { date, sport, cursor, limit }: OpenGamesQuery,
): Promise<Page<OpenGame>> {
  const { db, now, catalog } = await readScene(services);
  const after = readCursor(cursor, z.tuple([instant, id]));
  const day = date ? openSpan(catalog, date) : undefined;
  if (day === null) return { items: [], next_cursor: null };
  const bookings = await findBookings(db, now, (all) =>
    all
      .where(sql<boolean>`open_spots > 0 and status = 'confirmed'`)
      .where('starts_at', '>', toInstant(now))
      .$if(day !== undefined, (query) =>
        query.where(sql<boolean>`starts_at >= ${day?.starts_at} and starts_at < ${day?.ends_at}`),
      )
      .$if(sport !== undefined, (query) => query.where('sport', '=', sport ?? null))
      .$if(after !== undefined, (query) =>
        query.where(sql`(starts_at, id)`, '>', sql`(${after?.[0]}, ${after?.[1]})`),
      )
      .orderBy('starts_at')
      .orderBy('id')
      .limit(limit + 1),
  );
  return toPage(bookings.filter(isGame).map(asOpenGame), limit, (game) => [game.starts_at, game.id]);
}
