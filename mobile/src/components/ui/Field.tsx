import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from '@/lib/classes';
import { useIsCramped } from './room';
import { Text } from './Text';

export type FieldProps = { label: string; hideLabel?: boolean; error?: string; hint?: string };

/** A control with its label above, and its error or hint below. */
export function Field({
  label,
  hideLabel,
  error,
  hint,
  className,
  children,
}: FieldProps & { className?: string; children: ReactNode }): ReactNode {
  const note = error || hint;
  return (
    <View className={classes('gap-1.5', className)}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {note ? (
        <Text role={error ? 'alert' : undefined} variant="small" tone={error ? 'danger' : 'muted'}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

/** Fields side by side, or one under another where they don't fit. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const isCramped = useIsCramped();
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-4">
      {Children.map(children, (field) =>
        field ? <View className={isCramped ? 'w-full' : 'grow basis-[150px]'}>{field}</View> : null,
      )}
    </View>
  );
}

/** The filled box that typed and picked values sit in. */
export function boxClasses({
  dark,
  error,
  focused,
}: {
  dark: boolean;
  error?: string;
  focused?: boolean;
}): string {
  const focusBorder = dark ? 'border-gold' : 'border-primary';
  const restingBorder = error ? 'border-danger' : 'border-transparent';
  return classes(
    'min-h-[52px] flex-row items-center rounded-control border',
    dark ? 'bg-chrome-raised' : 'bg-field',
    focused && !error ? focusBorder : restingBorder,
  );
}
