import { type ReactNode, useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { type ToastKind, resumeToast } from '@/lib/toast';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { useIsWide } from './room';
import { Surface, type Tone } from './Surface';
import { Text } from './Text';

const KINDS: Record<ToastKind, { name: IconName; tone: Tone }> = {
  success: { name: 'checkmark-circle', tone: 'success' },
  info: { name: 'notifications', tone: 'primary' },
  error: { name: 'alert-circle', tone: 'danger' },
};

function renderToast({ type, text1, isVisible, onPress }: ToastConfigParams<unknown>): ReactNode {
  if (!isVisible) return null;
  return (
    <Surface>
      <Pressable
        role="alert"
        onPress={onPress}
        className="min-h-14 w-[92%] max-w-[480px] flex-row items-center gap-3 rounded-2xl border border-line bg-white px-4 py-3 shadow-lg"
      >
        <Icon {...KINDS[type as ToastKind]} size={22} />
        <Text variant="small" weight="semibold" className="flex-1">
          {text1}
        </Text>
      </Pressable>
    </Surface>
  );
}

const CONFIG = { success: renderToast, info: renderToast, error: renderToast };

/** A sheet covers the app's own host, so it has one too, and hands its toast back when it closes. */
export function ToastHost({ overSheet }: { overSheet?: boolean }): ReactNode {
  const { top } = useSafeAreaInsets();
  const isWide = useIsWide();
  useEffect(() => resumeToast, []);
  // It leaves the buttons of a screen's header, or of a sheet's, uncovered.
  return <Toast config={CONFIG} topOffset={top + (overSheet || isWide ? 6 : 68)} />;
}
