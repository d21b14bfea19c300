import { type Services, perServer } from '../../core/services';

const lastTurns = perServer(() => new Map<string, Promise<unknown>>());

/** Runs one member's tasks one after another, since each reply builds on what the last one remembered. */
export function inTurn<T>(services: Services, userId: string, task: () => Promise<T>): Promise<T> {
  const turns = lastTurns(services);
  const result = (turns.get(userId) ?? Promise.resolve()).then(task);
  const turn: Promise<unknown> = Promise.allSettled([result]).then(
    () => turns.get(userId) === turn && turns.delete(userId),
  );
  turns.set(userId, turn);
  return result;
}
