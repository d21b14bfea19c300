import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { type ToastAction, type ToastKind, dismissToast, resumeToast } from '@/lib/toast';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Surface, type Tone } from './Surface';
import { PinnedText, Text } from './Text';

const KINDS: Record<ToastKind, { name: IconName; tone: Tone }> = {
  success: { name: 'checkmark-circle', tone: 'success' },
  info: { name: 'notifications', tone: 'primary' },
  error: { name: 'alert-circle', tone: 'danger' },
};

/** Clear of the tabs, and of a screen's pinned button. */
const ABOVE_BOTTOM_BAR = 88;

type Params = ToastConfigParams<{ action?: ToastAction }>;

function renderToast({ type, text1, isVisible, onPress, props: { action } }: Params): ReactNode {
  if (!isVisible) return null;
  return (
    <Surface dark>
      <PinnedText>
        <View className="w-[92%] max-w-[480px] flex-row items-center rounded-2xl border border-white/20 bg-chrome-raised shadow-lg">
          <Pressable
            role="alert"
            onPress={onPress}
            className="min-h-14 flex-1 flex-row items-center gap-3 px-4 py-3"
          >
            <Icon {...KINDS[type as ToastKind]} size={22} />
            <Text variant="small" weight="semibold" className="flex-1">
              {text1}
            </Text>
          </Pressable>
          {action && (
            <Button
              writes
              label={action.label}
              variant="ghost"
              size="small"
              className="mr-1.5"
              onPress={() => {
                dismissToast();
                action.onPress();
              }}
            />
          )}
        </View>
      </PinnedText>
    </Surface>
  );
}

const CONFIG = { success: renderToast, info: renderToast, error: renderToast };

/** A sheet covers the app's own host, so it has one too, and hands its toast back when it closes. */
export function ToastHost({ overSheet }: { overSheet?: boolean }): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => resumeToast, []);
  return (
    <Toast
      config={CONFIG}
      position={overSheet ? 'top' : 'bottom'}
      topOffset={top + 6}
      bottomOffset={bottom + ABOVE_BOTTOM_BAR}
    />
  );
}
