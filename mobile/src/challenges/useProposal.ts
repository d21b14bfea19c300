import { type DayOffer, SPORTS, type Sport, offersOn, openingDateOf } from '@sports-complex/contract';
import { useState } from 'react';
import { useNow } from '@/api';
import { useCourtGrid, useShownDate } from '@/availability';
import { useCatalog } from '@/complex';
import { useProfile } from '@/ranking';
import { useMe } from '@/session';

export type Proposal = {
  sports: Sport[];
  sport: Sport | undefined;
  date: string;
  grid: ReturnType<typeof useCourtGrid>;
  /** The day's free games of the sport, each court at its usual length. */
  offers: DayOffer[];
  /** Those at the chosen time. */
  atTime: DayOffer[];
  /** Of those, the one on the chosen court, if a court is chosen. */
  onCourt: DayOffer | undefined;
  /** A time of this day was chosen, and is no longer free. */
  wasLost: boolean;
  pickSport(sport: Sport): void;
  pickDate(date: string): void;
  pickTime(startsAt: string): void;
  pickCourt(courtId: string): void;
};

/** The sport, time and court of a challenge. Each choice holds only while the live grid still offers it. */
export function useProposal(linked: { sport?: Sport; startsAt?: string }): Proposal {
  const catalog = useCatalog();
  const now = useNow();
  const mostPlayed = useProfile(useMe().id).data?.standings[0]?.sport;
  const [pickedSport, pickSport] = useState(linked.sport);
  const [date, pickDate] = useShownDate('court', linked.startsAt && openingDateOf(catalog, linked.startsAt));
  const [startsAt, setStartsAt] = useState(linked.startsAt);
  const [courtId, pickCourt] = useState<string>();
  const grid = useCourtGrid(date);

  const sports = SPORTS.filter((one) => catalog.courts.some((court) => court.active && court.sport === one));
  const sport = sports.find((one) => one === (pickedSport ?? mostPlayed)) ?? sports[0];
  const offers = grid.data ? offersOn(catalog, grid.data, { date, now, sport }) : [];
  const atTime = offers.filter(({ starts_at }) => starts_at === startsAt);
  return {
    sports,
    sport,
    date,
    grid,
    offers,
    atTime,
    onCourt: atTime.find(({ resource_id }) => resource_id === courtId),
    wasLost: startsAt !== undefined && atTime.length === 0 && openingDateOf(catalog, startsAt) === date,
    pickSport,
    pickDate,
    pickTime(start) {
      // The usual sport may load late, and must not change a choice already made.
      pickSport(sport);
      setStartsAt(start);
    },
    pickCourt,
  };
}
