import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_MS = 450;

function Dot({ delay }: { delay: number }): ReactElement {
  const opacity = useSharedValue(0.3);
  useEffect(() => {
    opacity.set(withDelay(delay, withRepeat(withTiming(1, { duration: PULSE_MS }), -1, true)));
  }, [delay, opacity]);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);
  return (
    <Animated.View style={style}>
      <View className="h-2 w-2 rounded-full bg-primary" />
    </Animated.View>
  );
}

export function TypingIndicator(): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="The assistant is typing"
      className="flex-row gap-1.5 self-start rounded-[20px] rounded-bl-md bg-field p-4"
    >
      {[0, 1, 2].map((index) => (
        <Dot key={index} delay={(index * PULSE_MS) / 3} />
      ))}
    </View>
  );
}
