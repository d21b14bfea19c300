import { type ReactNode, type Ref, createContext, use, useState } from 'react';
import { TextInput, type TextInputProps, type TextStyle, View } from 'react-native';
import { fonts } from '@/theme';
import { Field, type FieldProps, boxClasses } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { InSheetContext } from './Sheet';
import { SheetInput } from './SheetPanel';
import { useIsDark, useToneColor } from './Surface';

const INPUT: TextStyle = {
  flex: 1,
  minWidth: 0,
  minHeight: 50,
  paddingHorizontal: 14,
  paddingVertical: 12,
  fontFamily: fonts.body,
  // Any smaller, and Safari zooms in on focus.
  fontSize: 16,
  outlineStyle: 'solid',
  outlineWidth: 0,
};
const MULTILINE: TextStyle = { minHeight: 104, textAlignVertical: 'top' };

/** What Enter does in a one-line field. */
export const SubmitContext = createContext<(() => unknown) | undefined>(undefined);

export type TextFieldProps = FieldProps & TextInputProps & { icon?: IconName; ref?: Ref<TextInput> };

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  icon,
  className,
  style,
  secureTextEntry,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const dark = useIsDark();
  const color = useToneColor('default');
  const placeholderColor = useToneColor('muted');
  const Input = use(InSheetContext) ? SheetInput : TextInput;
  const submit = use(SubmitContext);
  return (
    <Field label={label} hideLabel={hideLabel} error={error} hint={hint} className={className}>
      <View className={boxClasses({ dark, error, focused })}>
        {icon && (
          <View className="-mr-1 pl-3.5">
            <Icon name={icon} tone="muted" />
          </View>
        )}
        <Input
          accessibilityLabel={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={placeholderColor}
          secureTextEntry={secureTextEntry && !revealed}
          style={[INPUT, input.multiline && MULTILINE, { color }, style]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          onSubmitEditing={input.multiline ? undefined : submit}
          {...input}
        />
        {secureTextEntry && (
          <View className="pr-1">
            <IconButton
              icon={revealed ? 'eye-off-outline' : 'eye-outline'}
              label={revealed ? 'Hide what you typed' : 'Show what you typed'}
              tone="muted"
              onPress={() => setRevealed(!revealed)}
            />
          </View>
        )}
      </View>
    </Field>
  );
}
