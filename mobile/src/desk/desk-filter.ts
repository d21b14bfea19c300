import {
  type Court,
  type Grid,
  type ResourceType,
  SPORTS,
  SPORT_NAMES,
  type SlotStatus,
  type Sport,
} from '@sports-complex/contract';

export type DeskFilter = ResourceType | Sport;

export type DeskColumn = { id: string; name: string; statuses: SlotStatus[] };

/** The sports played on these courts, if there is more than one to choose from. */
export function sportsToTellApart(courts: Court[]): Sport[] {
  const sports = SPORTS.filter((sport) => courts.some((court) => court.sport === sport));
  return sports.length > 1 ? sports : [];
}

export function filterOptions(courts: Court[]): { value: DeskFilter; label: string }[] {
  const sports = sportsToTellApart(courts.filter(({ active }) => active));
  return [
    { value: 'court', label: 'Courts' },
    { value: 'kiosk', label: 'Kiosks' },
    ...sports.map((sport) => ({ value: sport, label: SPORT_NAMES[sport] })),
  ];
}

export function columnsOf(grid: Grid, filter: DeskFilter): DeskColumn[] {
  return 'kiosks' in grid
    ? grid.kiosks
    : grid.courts.filter(({ sport }) => filter === 'court' || sport === filter);
}
