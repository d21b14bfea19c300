import { type ReactElement, useState } from 'react';
import type { CellFaceProps } from '../cell-view';
import { CellFace } from './CellFace';

type Props = Omit<CellFaceProps, 'highlight'> & { startsAt: string };

/** One cell serves its place in the grid on every day, so only a change to the same slot is highlighted. */
export function SlotCell({ startsAt, ...face }: Props): ReactElement {
  const { look } = face;
  const [shown, setShown] = useState({ startsAt, look, changes: 0 });
  if (shown.startsAt !== startsAt) setShown({ startsAt, look, changes: 0 });
  else if (shown.look !== look) setShown({ startsAt, look, changes: shown.changes + 1 });
  return <CellFace {...face} highlight={look === 'past' ? 0 : shown.changes} />;
}
