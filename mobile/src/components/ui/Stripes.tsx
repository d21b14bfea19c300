import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Pattern, Rect } from 'react-native-svg';
import { colors } from '@/theme';

/** The chrome's backdrop. It fills its parent. */
export function Stripes(): ReactNode {
  // Screens stay mounted while hidden, and a browser can't paint with a hidden screen's pattern.
  const id = `stripes${useId().replace(/\W/g, '')}`;
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 bg-chrome">
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={id} width={20} height={20} patternUnits="userSpaceOnUse" patternTransform="rotate(45)">
            <Rect width={2} height={20} fill={colors.gold} fillOpacity={0.08} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
