import * as contract from '@sports-complex/contract';
import { ROUTE_TABLE } from './routes';

export { ROUTE_TABLE };

/** The contract's routes, under the table's keys. */
export const ROUTES = new Map(
  Object.entries(contract)
    .filter(([name]) => name.endsWith('Routes'))
    .flatMap(([, routes]) => Object.values(routes))
    .map((route) => [`${route.method} ${route.path}`, route]),
);

export async function goodRequest(world, key) {
  const { id, params = {}, query = {}, body = {}, file } = ROUTE_TABLE[key][1] ?? {};
  const resolve = (part) => (typeof part === 'function' ? part(world) : part);
  return {
    params: { id: id && (await world.id(id)), ...(await resolve(params)) },
    query: await resolve(query),
    body: await resolve(body),
    file: await resolve(file),
    headers: {},
  };
}

const asText = (value) => (typeof value === 'string' ? value : (JSON.stringify(value) ?? ''));
const escaped = (value) => new URLSearchParams({ value: asText(value) }).toString().slice('value='.length);

export function send(caller, key, { params, query, body, file, headers }) {
  const { method, path, body: takesBody } = ROUTES.get(key);
  const given = (part) => Object.entries(part).filter(([, value]) => value !== undefined);
  const search = given(query).map(([name, value]) => `${name}=${escaped(value)}`);
  const address = `${path.replace(/:(\w+)/g, (_, name) => escaped(params[name]))}?${search.join('&')}`;
  const sent = Object.fromEntries(given(headers).map(([name, value]) => [name, asText(value)]));
  if (file) return caller.upload(address, file, sent);
  return caller.call(method, address, takesBody && JSON.stringify(body), {
    ...sent,
    'content-type': 'application/json',
  });
}
