import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from '@/lib/keyboard';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServerStatus } from '@/api';
import { IconButton, OfflineBanner, Stripes, Surface, Text, goBack } from '@/components/ui';

type Props = { title: string; subtitle: string; back?: boolean; below?: ReactNode; children: ReactNode };

export function AuthFrame({ title, subtitle, back, below, children }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const complexName = useServerStatus().data?.complex_name;
  return (
    <View className="flex-1" style={{ paddingTop: top }}>
      <Stripes />
      <OfflineBanner detail="The server can't be reached" />
      <KeyboardAwareScrollView
        bottomOffset={96}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom }}
      >
        <View className="w-full max-w-[460px] grow justify-center gap-5 self-center p-5">
          <Surface dark>
            <View className="min-h-11 flex-row items-center gap-3">
              {back && <IconButton icon="chevron-back" label="Back" onPress={() => goBack('/sign-in')} />}
              <Text
                variant="brand"
                tone="gold"
                numberOfLines={2}
                maxFontSizeMultiplier={1.3}
                className="flex-1"
              >
                {complexName ?? 'Sports Complex'}
              </Text>
            </View>
            <View className="gap-1">
              <Text role="heading" variant="display">
                {title}
              </Text>
              <Text tone="muted">{subtitle}</Text>
            </View>
          </Surface>
          <View className="gap-4 rounded-sheet bg-white p-5">{children}</View>
          <Surface dark>{below}</Surface>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
