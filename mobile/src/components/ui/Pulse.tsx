import type { ReactNode } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const PULSE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export function Pulse({ children }: { children: ReactNode }): ReactNode {
  return <Animated.View style={useReducedMotion() ? undefined : PULSE}>{children}</Animated.View>;
}
