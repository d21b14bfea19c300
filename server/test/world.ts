import { openComplex } from './complex';
import { MAKERS } from './routes';

export const THINGS = Object.keys(MAKERS);

/** A complex with an owner of things, their rival, a stranger and staff. `id(thing)` makes it on first use. */
export async function openWorld(server) {
  const made = new Map();
  const world = {
    server,
    ...(await openComplex(server)),
    owner: await server.addUser('Olga Quintana', { credit: 50_000 }),
    rival: await server.addUser('Rui'),
    stranger: await server.addUser('Sam'),
    made,
    id: (thing) => made.get(thing) ?? made.set(thing, MAKERS[thing](world)).get(thing),
  };
  return world;
}
