import { formatTimes } from '@sports-complex/contract';
import { type ReactElement, memo, useState } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Text } from '@/components/ui';
import { colors } from '@/theme';
import type { PricedPlace, Scene } from '../moves';
import type { Lifted } from '../useMover';
import type { Money } from '../wording';
import { type Column, type Scale, frameOf } from './layout';
import { TileFace } from './TileFace';
import { type TileFaceProps, tilesOf } from './tiles';

const LANE: ViewStyle = {
  position: 'absolute',
  top: 0,
  bottom: 0,
  borderLeftWidth: 1,
  borderColor: colors.line,
};

type Props = Pick<TileFaceProps, 'onPress' | 'onLift'> & {
  scene: Scene;
  column: Column;
  scale: Scale;
  money: Money;
  left: number;
  width: number;
  chosenId?: string;
  lifted?: Lifted;
  landing?: PricedPlace;
};

export const TimelineColumn = memo(function TimelineColumn(props: Props): ReactElement {
  const { scene, column, scale, money, left, width, chosenId, lifted, landing, onPress, onLift } = props;
  const [aim, setAim] = useState<{ lifted?: Lifted; place?: PricedPlace }>({});
  const tiles = tilesOf({ ...scene, column, scale, money }, lifted);
  const aimedAt = lifted && aim.lifted === lifted ? aim.place : undefined;
  const outline = landing?.resource_id === column.id ? landing : aimedAt;
  return (
    <View style={[LANE, { left, width }]}>
      {tiles.map((tile) => (
        <TileFace
          key={tile.key}
          tile={tile}
          isChosen={tile.subject.kind === 'booking' && tile.subject.booking.id === chosenId}
          onPress={onPress}
          onLift={onLift}
          onAim={(place) => place !== aimedAt && setAim({ lifted, place })}
        />
      ))}
      {outline && (
        <View
          aria-hidden
          style={frameOf(scale, outline)}
          className="pointer-events-none absolute inset-x-0.5 overflow-hidden rounded-[10px] border-2 border-dashed border-primary bg-white px-1 py-0.5"
        >
          <Text variant="caption" weight="semibold" tone="primary">
            {landing ? 'Moving…' : 'Move here'}
          </Text>
          <Text variant="caption" tone="primary">
            {`${formatTimes(scene.catalog.calendar, outline)}\n${money(outline.price_cents)}`}
          </Text>
        </View>
      )}
    </View>
  );
});
