import BottomSheet, { BottomSheetScrollView, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Platform, TextInput, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii } from '@/theme';
import type { SheetPanelProps } from './sheet-props';

const TALL = ['85%'];
const MAX_HEIGHT_SHARE = 0.92;
const BACKGROUND = { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet };
const HANDLE = { width: 40, backgroundColor: colors.mist };

// The library's own input lifts the sheet on React Native's keyboard events, which Android doesn't send from
// inside a modal. There the sheet stands on the keyboard's height, as keyboard-controller reports it.
const LIFTS_ITSELF = Platform.OS === 'ios';
export const SheetInput = LIFTS_ITSELF ? (BottomSheetTextInput as unknown as typeof TextInput) : TextInput;

export function SheetPanel({ tall, onDragAway, heading, footer, children }: SheetPanelProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const keyboard = useKeyboardState((state) => (state.isVisible && !LIFTS_ITSELF ? state.height : 0));
  return (
    <BottomSheet
      // Otherwise a screen reader meets the whole sheet as one control.
      accessible={false}
      backgroundStyle={BACKGROUND}
      handleIndicatorStyle={HANDLE}
      enablePanDownToClose={onDragAway !== undefined}
      enableDynamicSizing={!tall}
      snapPoints={tall ? TALL : undefined}
      maxDynamicContentSize={(height - top - keyboard) * MAX_HEIGHT_SHARE}
      topInset={top}
      bottomInset={keyboard}
      keyboardBlurBehavior="restore"
      onClose={onDragAway}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        {heading}
        {children}
        {footer}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
