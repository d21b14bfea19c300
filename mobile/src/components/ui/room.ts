import { useWindowDimensions } from 'react-native';

/** Tailwind's `lg`. */
const WIDE = 1024;
/** Below this width, measured in normal-sized text, things no longer fit side by side. */
const CRAMPED = 280;

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE;
}

/** True with large type on a phone. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < CRAMPED;
}
