import type { ReactNode, Ref } from 'react';
import { classes } from '@/lib/classes';
import { boxClasses } from './Field';
import type { PickerProps } from './picker-props';
import { useIsDark, useToneColor } from './Surface';

export function PickerInput({
  mode,
  label,
  value,
  onChange,
  min,
  max,
  error,
  ref,
}: PickerProps & { ref?: Ref<HTMLInputElement> }): ReactNode {
  const dark = useIsDark();
  return (
    <input
      ref={ref}
      type={mode}
      aria-label={label}
      aria-invalid={Boolean(error)}
      value={value}
      min={min}
      max={max}
      onChange={(event) => onChange(event.target.value)}
      className={classes(boxClasses({ dark, error }), 'w-full min-w-0 px-3.5 font-body text-[16px]')}
      style={{ color: useToneColor('default'), colorScheme: dark ? 'dark' : 'light' }}
    />
  );
}
