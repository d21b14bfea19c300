import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { classes } from '@/lib/classes';
import type { SheetPanelProps } from './sheet-props';

export { TextInput as SheetInput } from 'react-native';

/**
 * It can't be dragged, which spares the page the gesture and animation libraries.
 * On a wide screen it is a dialog, whose top stays put while its content changes.
 */
export function SheetPanel({ tall, heading, footer, children }: SheetPanelProps): ReactNode {
  return (
    <View
      className={classes(
        'mt-auto overflow-hidden rounded-t-sheet bg-white pt-5',
        'md:mt-[6vh] md:h-auto md:max-h-[88%] md:rounded-sheet',
        tall ? 'h-[92%]' : 'max-h-[92%]',
      )}
    >
      {heading}
      <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
      {footer}
    </View>
  );
}
