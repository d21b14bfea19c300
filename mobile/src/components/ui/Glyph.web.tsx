import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

type Props = { name: keyof typeof Ionicons.glyphMap; size: number; color: string };

/** The library's own component would fetch all 1,300 icons. The page's style sheet has the ones in use. */
export function Glyph({ name, size, color }: Props): ReactNode {
  return (
    <span aria-hidden className="glyph" style={{ fontSize: size, color }}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </span>
  );
}
