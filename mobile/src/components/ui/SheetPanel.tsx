import BottomSheet, { BottomSheetScrollView, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { type TextInput, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii } from '@/theme';
import type { SheetPanelProps } from './sheet-props';

const TALL = ['85%'];
const MAX_HEIGHT_SHARE = 0.92;
const BACKGROUND = { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet };
const HANDLE = { width: 40, backgroundColor: colors.mist };

/** Lifts the sheet above the keyboard. */
export const SheetInput = BottomSheetTextInput as unknown as typeof TextInput;

export function SheetPanel({ tall, onDragAway, heading, footer, children }: SheetPanelProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <BottomSheet
      // Otherwise a screen reader meets the whole sheet as one control.
      accessible={false}
      backgroundStyle={BACKGROUND}
      handleIndicatorStyle={HANDLE}
      enablePanDownToClose={onDragAway !== undefined}
      enableDynamicSizing={!tall}
      snapPoints={tall ? TALL : undefined}
      maxDynamicContentSize={(height - top) * MAX_HEIGHT_SHARE}
      topInset={top}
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
