import { type Upkeep, upkeepRoutes } from '@sports-complex/contract';
import { call } from '@/api';

export const readUpkeep = (): Promise<Upkeep> => call(upkeepRoutes.read);

export const retryMail = (): Promise<unknown> => call(upkeepRoutes.retryMail);

export const dismissMail = (numbers: number[]): Promise<unknown> =>
  call(upkeepRoutes.dismissMail, { body: { numbers } });

export const sendTestMail = (): Promise<{ sent: boolean }> => call(upkeepRoutes.testMail);
