import { SIGN_IN_CODE_LENGTH } from '@sports-complex/contract';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { OtpInput, type Theme } from 'react-native-otp-entry';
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

type Props = { error?: string; onChange: (code: string) => void; onFilled: () => void };

export function CodeBoxes({ error, onChange, onFilled }: Props): ReactNode {
  return (
    <Field label="Code" error={error}>
      <OtpInput
        numberOfDigits={SIGN_IN_CODE_LENGTH}
        type="numeric"
        focusColor={colors.primary}
        // Its blinking asks for a native animation, which a browser warns about.
        hideStick={Platform.OS === 'web'}
        theme={THEME}
        textInputProps={{ accessibilityLabel: 'Code' }}
        onTextChange={onChange}
        onFilled={onFilled}
      />
    </Field>
  );
}
