import { API_PREFIX, type Route, type RouteInput, type RouteReply } from '@sports-complex/contract';

export type Call = <R extends Route>(route: R, input?: Partial<RouteInput<R>>) => Promise<RouteReply<R>>;

export function caller(url: string, token?: string): Call {
  return async (route, input = {}) => {
    const { params = {}, query = {}, headers, body } = input as Record<string, Record<string, string>>;
    const path = route.path.replace(/:(\w+)/g, (_, name) => String(params[name]));
    const response = await fetch(`${url}${API_PREFIX}${path}?${new URLSearchParams(query)}`, {
      method: route.method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(route.body && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: route.body && JSON.stringify(body ?? {}),
    });
    if (!response.ok) throw new Error(`${route.method} ${path}: ${response.status} ${await response.text()}`);
    return response.json();
  };
}
