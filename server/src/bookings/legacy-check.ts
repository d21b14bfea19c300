import { refused } from '../core/errors';

export function checkMayTakePart({ suspended }: { suspended: boolean }): void {
  if (suspended) throw refused('suspended', 'This account is suspended. Ask at the desk.');
}
