import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { colors } from '@/theme';

/** The chrome's backdrop. It fills its parent. */
export function Stripes(): ReactNode {
  // Screens stay mounted while hidden, and a browser can't paint with a hidden screen's pattern.
  const id = `stripes${useId().replace(/\W/g, '')}`;
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 bg-chrome">
      <Svg width="100%" height="100%">
        <Defs>
          {/* The slant is drawn into the tile, since iOS ignores `patternTransform`. */}
          <Pattern id={id} width={28} height={28} patternUnits="userSpaceOnUse">
            <Path d="M-2 16L16 -2M12 30L30 12" stroke={colors.gold} strokeWidth={2} strokeOpacity={0.08} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
