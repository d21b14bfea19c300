import { z } from 'zod';

export const SPORTS = ['beach_tennis', 'padel', 'tennis', 'volleyball', 'other'] as const;
export const sport = z.enum(SPORTS, `Choose a sport: ${SPORTS.join(', ')}`);
export type Sport = z.output<typeof sport>;

export const SPORT_NAMES: Record<Sport, string> = {
  beach_tennis: 'Beach tennis',
  padel: 'Padel',
  tennis: 'Tennis',
  volleyball: 'Volleyball',
  other: 'Other',
};
