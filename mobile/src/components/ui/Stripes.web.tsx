import type { ReactNode } from 'react';
import { colors } from '@/theme';

const PATTERN = {
  backgroundImage: `repeating-linear-gradient(135deg, ${colors.gold}14 0 2px, transparent 2px 20px)`,
};

export function Stripes(): ReactNode {
  return <div className="pointer-events-none absolute inset-0 bg-chrome" style={PATTERN} />;
}
