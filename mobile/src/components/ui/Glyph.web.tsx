import { type ReactNode, lazy } from 'react';

/** The build writes the icons in use into the page's style sheet. The library's component would fetch all 1,300. */
function BuiltGlyph({ name, size, color }: { name: string; size: number; color: string }): ReactNode {
  return <span aria-hidden data-icon={name} style={{ fontSize: size, color }} />;
}

export const Glyph = __DEV__ ? lazy(() => import('@expo/vector-icons/Ionicons')) : BuiltGlyph;
