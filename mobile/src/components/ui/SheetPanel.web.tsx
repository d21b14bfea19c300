import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { classes } from '@/lib/classes';

export { TextInput as SheetInput } from 'react-native';

/** It can't be dragged, which spares the page the gesture and animation libraries. */
export function SheetPanel({ tall, children }: { tall: boolean; children: ReactNode }): ReactNode {
  return (
    <View
      className={classes(
        'mt-auto overflow-hidden rounded-t-sheet bg-white pt-5',
        tall ? 'h-[85%]' : 'max-h-[92%]',
      )}
    >
      <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
    </View>
  );
}
