import { type FirstDay, firstDayRoutes } from '@sports-complex/contract';
import { call, serverUrl } from '@/api';

/** With no PUBLIC_URL, this device's address serves, unless members' passwords would go to it in clear. */
export async function fetchFirstDay(): Promise<FirstDay> {
  const firstDay = await call(firstDayRoutes.read);
  const own = serverUrl('');
  if (firstDay.public_url || !own.startsWith('https://')) return firstDay;
  return { ...firstDay, public_url: own, done: [...firstDay.done, 'phones'] };
}
