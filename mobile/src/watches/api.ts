import { type NewWatch, type Page, type Watch, watchRoutes } from '@sports-complex/contract';
import { call } from '@/api';

export function fetchWatches(): Promise<Page<Watch>> {
  return call(watchRoutes.list);
}

export function startWatching(body: NewWatch): Promise<Watch> {
  return call(watchRoutes.create, { body });
}

export function stopWatching(id: string): Promise<unknown> {
  return call(watchRoutes.remove, { params: { id } });
}
