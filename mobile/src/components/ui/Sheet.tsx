import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, createContext } from 'react';
import { Modal, Platform, Pressable, View, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii } from '@/theme';
import { ConfirmHost } from './Confirm';
import { IconButton } from './IconButton';
import { Surface } from './Surface';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

export const InSheetContext = createContext(false);

const TALL = ['85%'];
const MAX_HEIGHT_SHARE = 0.92;
const BACKGROUND = { flex: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet };

type Props = {
  open: boolean;
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** A fixed height, for content that changes while it is typed into. */
  tall?: boolean;
  children?: ReactNode;
};

function Background(): ReactNode {
  return <View style={BACKGROUND} className="pointer-events-none absolute inset-0 bg-white" />;
}

function Handle(): ReactNode {
  return (
    <View className="h-6 items-center justify-center">
      <View className="h-1 w-10 rounded-full" style={{ backgroundColor: colors.mist }} />
    </View>
  );
}

/** The modal around it brings Android's back button, Escape and a focus trap. */
export function Sheet({ open, title, onClose, footer, tall = false, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  if (!open) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0 bg-black/60" />
        <View pointerEvents="box-none" className="w-full max-w-form flex-1 self-center">
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            backgroundComponent={Background}
            handleComponent={Handle}
            enablePanDownToClose
            // A mouse drags to select text.
            enableContentPanningGesture={Platform.OS !== 'web'}
            enableDynamicSizing={!tall}
            snapPoints={tall ? TALL : undefined}
            maxDynamicContentSize={(height - insets.top) * MAX_HEIGHT_SHARE}
            topInset={insets.top}
            keyboardBlurBehavior="restore"
            animationConfigs={{ duration: 220 }}
            onClose={onClose}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <Surface>
                <InSheetContext value>
                  <View className="gap-4 px-5" style={{ paddingBottom: insets.bottom + 20 }}>
                    <View className="flex-row items-center gap-3">
                      <Text role="heading" aria-level={2} variant="title" className="flex-1">
                        {title}
                      </Text>
                      <IconButton icon="close" label="Close" onPress={onClose} />
                    </View>
                    {children}
                    {footer ? <View className="gap-2 pt-1">{footer}</View> : null}
                  </View>
                </InSheetContext>
              </Surface>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
        <ConfirmHost />
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}
