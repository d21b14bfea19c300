import { DELETED_PLAYER_NAME, type Match, type Player, type Side, playersOn } from '@sports-complex/contract';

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
