import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { IconButton, Text } from '@/components/ui';

export const PANEL_WIDTH = 320;

type Props = { title: string; onClose?: () => void; children: ReactNode };

export function SidePanel({ title, onClose, children }: Props): ReactElement {
  return (
    <View
      role="complementary"
      aria-label={title}
      style={{ width: PANEL_WIDTH }}
      className="border-l border-line"
    >
      <View className="min-h-[60px] flex-row items-center gap-2 px-4 pt-2">
        <Text role="heading" aria-level={2} variant="title" numberOfLines={2} className="flex-1">
          {title}
        </Text>
        {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-5 px-4 pb-5">
        {children}
      </ScrollView>
    </View>
  );
}
