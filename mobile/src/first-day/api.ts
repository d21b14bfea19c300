import { type FirstDay, firstDayRoutes } from '@sports-complex/contract';
import { call, serverUrl } from '@/api';

const THIS_COMPUTER = /^https?:\/\/(localhost|127(\.\d+){3}|\[::1\])(:\d+)?$/;

/** Where the server hasn't been told its address, the one at which this device reaches it serves others too. */
export async function fetchFirstDay(): Promise<FirstDay> {
  const firstDay = await call(firstDayRoutes.read);
  const own = serverUrl('');
  if (firstDay.public_url || THIS_COMPUTER.test(own)) return firstDay;
  return { ...firstDay, public_url: own, done: [...firstDay.done, 'phones'] };
}
