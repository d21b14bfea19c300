import { type ReactNode, useId } from 'react';
import { type GestureResponderEvent, Pressable as NativePressable } from 'react-native';
import { DOUBLE_TAP } from './double-tap';
import type { PressableProps } from './pressable-props';

let last: { x: number; y: number; at: number; control: string } | undefined;

/** A screen reader's press has no place on the screen, and always counts. */
function counts(event: GestureResponderEvent | undefined, control: string, writes: boolean): boolean {
  const { pageX: x, pageY: y, timestamp: at } = event?.nativeEvent ?? {};
  if (!x || !y || !at) return true;
  const first =
    last && at - last.at < DOUBLE_TAP.withinMs && Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP.radius
      ? last
      : undefined;
  last = { x, y, at, control: first?.control ?? control };
  return !first || (first.control === control && !writes);
}

/** What every control is built on: it ignores the second half of a double tap. */
export function Pressable({ writes = false, onPress, ...props }: PressableProps): ReactNode {
  const control = useId();
  return (
    <NativePressable {...props} onPress={(event) => counts(event, control, writes) && onPress?.(event)} />
  );
}
