import { type ReactElement, memo } from 'react';
import { View } from 'react-native';
import { Icon, type IconName, Pressable, Text, type Tone } from '@/components/ui';
import { classes } from '@/lib/classes';

const LOOKS = {
  plain: { box: 'border-primary-outline bg-white', tone: 'primary', detailTone: 'muted' },
  dearer: { box: 'border-gold bg-gold-tint', tone: 'primary', detailTone: 'gold' },
  watch: { box: 'border-dashed border-primary-outline bg-white', tone: 'primary', detailTone: 'muted' },
  watching: { box: 'border-primary-outline bg-primary-tint', tone: 'primary', detailTone: 'primary' },
} satisfies Record<string, { box: string; tone: Tone; detailTone: Tone }>;

export const TILE_WIDTHS = { 2: 'w-1/2', 3: 'w-1/3', 4: 'w-1/4', 6: 'w-1/6' };

type Props = {
  look: keyof typeof LOOKS;
  /** A time, or else an icon. */
  time?: string;
  icon?: IconName;
  detail: string;
  label: string;
  perRow: keyof typeof TILE_WIDTHS;
  onPress?: () => void;
};

const Face = memo(function Face({
  look,
  time,
  icon,
  detail,
}: Pick<Props, 'look' | 'time' | 'icon' | 'detail'>) {
  const { tone, detailTone } = LOOKS[look];
  return (
    <>
      {icon ? (
        <Icon name={icon} tone={tone} />
      ) : (
        <Text variant="heading" tone={tone} tabular>
          {time}
        </Text>
      )}
      <Text variant="caption" tone={detailTone} tabular className="text-center">
        {detail}
      </Text>
    </>
  );
});

export function TimeTile({ label, perRow, onPress, ...face }: Props): ReactElement {
  return (
    <View className={classes('p-1', TILE_WIDTHS[perRow])}>
      <Pressable
        role="button"
        aria-label={label}
        disabled={!onPress}
        onPress={onPress}
        className={classes(
          'min-h-14 grow items-center justify-center rounded-control border px-0.5 py-1.5 active:opacity-60',
          LOOKS[face.look].box,
        )}
      >
        <Face {...face} />
      </Pressable>
    </View>
  );
}
