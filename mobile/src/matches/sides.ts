import {
  DELETED_PLAYER_NAME,
  type Match,
  type Player,
  type Side,
  formatSets,
  otherSide,
  playersOn,
} from '@sports-complex/contract';

export function playersOf(match: Match, side: Side): Player[] {
  return playersOn(match, side).flatMap((id) => match.players.filter((player) => player.id === id));
}

export function namesOn(match: Match, side: Side): string {
  return playersOf(match, side)
    .map(({ name }) => name)
    .join(' and ');
}

export function recorderOf(match: Match): string {
  return match.players.find(({ id }) => id === match.recorded_by)?.name ?? DELETED_PLAYER_NAME;
}

/** "Ana beat Bia 6–4, 6–3" */
export function summaryOf(match: Match): string {
  const { winner, sets } = match;
  return `${namesOn(match, winner)} beat ${namesOn(match, otherSide(winner))} ${formatSets(sets, winner)}`;
}
