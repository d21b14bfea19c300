import { MAX_GUESTS, type Player, type Sport, gameSizeOf } from '@sports-complex/contract';
import { useState } from 'react';
import { usePartners } from './hooks';

const PARTNERS_OFFERED = 5;

/** Who is in a game besides its owner. */
export type LineUp = { player_ids: string[]; guests: string[]; open_spots: number; open_note: string };

export type LineUpEditor = {
  value: LineUp;
  sport: Sport | null;
  /** The members on offer, chosen or not, in an order that a tap doesn't change. */
  members: Player[];
  /** The places with nobody in them, open ones included. */
  vacancies: number;
  takesGuests: boolean;
  /** Someone who is added to a game with no other room takes one of its open spots. */
  change(changes: Partial<LineUp>): void;
  add(player: Player): void;
};

type Company = {
  /** The members who are in the game already. */
  seated?: Player[];
  /** False for staff who edit another's game, where their own partners are of no use. */
  isOwn?: boolean;
};

export function useLineUp(
  sport: Sport | null,
  opening: LineUp,
  { seated = [], isOwn = true }: Company = {},
): LineUpEditor {
  const [chosen, setChosen] = useState(opening);
  const [atFirst] = useState({ ids: opening.player_ids, seated });
  const [searched, setSearched] = useState<Player[]>([]);
  const partners = usePartners(
    atFirst.ids.filter((id) => !atFirst.seated.some((player) => player.id === id)),
  );

  const offered = (partners ?? []).filter(
    ({ id }, index) => (isOwn && index < PARTNERS_OFFERED) || atFirst.ids.includes(id),
  );
  const members = [
    ...new Map([...atFirst.seated, ...offered, ...searched].map((player) => [player.id, player])).values(),
  ];
  // A link may name someone who can no longer be added.
  const player_ids = chosen.player_ids.filter(
    (id) => !partners || members.some((member) => member.id === id),
  );
  const value = { ...chosen, player_ids };
  const vacanciesIn = (lineUp: LineUp): number =>
    gameSizeOf(sport) - 1 - lineUp.player_ids.length - lineUp.guests.length;

  function change(changes: Partial<LineUp>): void {
    const changed = { ...value, ...changes };
    setChosen({ ...changed, open_spots: Math.max(0, Math.min(changed.open_spots, vacanciesIn(changed))) });
  }

  return {
    value,
    sport,
    members,
    vacancies: vacanciesIn(value),
    takesGuests: value.guests.length < MAX_GUESTS,
    change,
    add(player) {
      setSearched([...searched, player]);
      change({ player_ids: [...player_ids, player.id] });
    },
  };
}
