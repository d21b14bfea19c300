import { SIGN_IN_CODE_LENGTH } from '@sports-complex/contract';
import { type ReactNode, useRef } from 'react';
import { Platform } from 'react-native';
import { OtpInput, type OtpInputRef, type Theme } from 'react-native-otp-entry';
import { Field } from '@/components/ui';
import { colors, fonts, radii } from '@/theme';

const THEME: Theme = {
  containerStyle: { gap: 6 },
  pinCodeContainerStyle: {
    flex: 1,
    width: 'auto',
    height: 56,
    borderRadius: radii.control,
    borderColor: colors.line,
    backgroundColor: colors.field,
  },
  pinCodeTextStyle: { fontFamily: fonts['body-bold'], fontSize: 22, color: colors.ink },
};

/** Any smaller, and Safari zooms in on the hidden field. */
const INPUT_STYLE = { fontSize: 16 };

type Props = { error?: string; onChange: (code: string) => void; onFilled: () => void };

export function CodeBoxes({ error, onChange, onFilled }: Props): ReactNode {
  const boxes = useRef<OtpInputRef>(null);
  return (
    <Field label="Code" error={error}>
      <OtpInput
        ref={boxes}
        numberOfDigits={SIGN_IN_CODE_LENGTH}
        type="numeric"
        focusColor={colors.primary}
        // Its blinking asks for a native animation, which a browser warns about.
        hideStick={Platform.OS === 'web'}
        theme={THEME}
        textInputProps={{
          accessibilityLabel: 'Code',
          style: INPUT_STYLE,
          // A pasted code may come with spaces.
          maxLength: undefined,
          onChangeText: (typed) => boxes.current?.setValue(typed.replace(/\D/g, '')),
        }}
        onTextChange={onChange}
        onFilled={onFilled}
      />
    </Field>
  );
}
