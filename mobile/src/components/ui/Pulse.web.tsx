import type { ReactNode } from 'react';
import { View } from 'react-native';

/** CSS costs no script per frame. */
export function Pulse({ children }: { children: ReactNode }): ReactNode {
  return <View className="motion-safe:animate-pulse">{children}</View>;
}
