import { type ReactNode, createContext, use } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { classes } from '@/lib/classes';
import { type Tone, useToneColor } from './Surface';

const WEIGHTS = { regular: 'font-body', semibold: 'font-body-semibold', bold: 'font-body-bold' };

const VARIANTS = {
  display: { size: 'text-[28px] leading-[36px]', font: 'font-display' },
  brand: { size: 'text-[24px] leading-[42px]', font: 'font-brand' },
  'brand-small': { size: 'text-[18px] leading-[28px]', font: 'font-brand' },
  title: { size: 'text-[20px] leading-[28px]', font: WEIGHTS.bold },
  heading: { size: 'text-[16px] leading-[22px]', font: WEIGHTS.bold },
  body: { size: 'text-[15px] leading-[22px]', font: WEIGHTS.regular },
  small: { size: 'text-[13px] leading-[19px]', font: WEIGHTS.regular },
  caption: { size: 'text-[12px] leading-[16px]', font: WEIGHTS.regular },
  label: { size: 'text-[11px] uppercase leading-[16px] tracking-[1.4px]', font: WEIGHTS.bold },
};

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

const MAX_SCALE = 2;
const MAX_PINNED_SCALE = 1.4;
const MaxScaleContext = createContext(MAX_SCALE);

/** Text that stays on screen grows less with large type, to leave room for what scrolls. */
export function PinnedText({ children }: { children: ReactNode }): ReactNode {
  return <MaxScaleContext value={MAX_PINNED_SCALE}>{children}</MaxScaleContext>;
}

type Props = TextProps & {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  weight?: keyof typeof WEIGHTS;
  tabular?: boolean;
};

export function Text({
  variant = 'body',
  tone,
  weight,
  tabular,
  className,
  style,
  ...props
}: Props): ReactNode {
  const color = useToneColor(tone ?? (variant === 'label' ? 'muted' : 'default'));
  const maxScale = use(MaxScaleContext);
  const { size, font } = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      className={classes(size, weight ? WEIGHTS[weight] : font, className)}
      // NativeWind adds its classes to a list of styles in place, and the compiler keeps that list between renders.
      style={StyleSheet.flatten([{ color }, tabular && TABULAR, style])}
      {...props}
    />
  );
}
