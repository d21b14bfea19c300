import { type ReactNode, createContext } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GestureRoot } from '@/lib/gesture-root';
import { ConfirmHost } from './Confirm';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { SheetPanel } from './SheetPanel';
import { Surface } from './Surface';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

export const InSheetContext = createContext(false);

type Props = {
  open: boolean;
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** A fixed height, for content that changes while it is typed into. */
  tall?: boolean;
  children?: ReactNode;
};

export function Sheet({ open, title, onClose, footer, tall = false, children }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  if (!open) return null;
  return (
    <Overlay label={title} onClose={onClose}>
      <GestureRoot style={{ flex: 1 }}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0 bg-black/60"
        />
        <View pointerEvents="box-none" className="w-full max-w-form flex-1 self-center">
          <SheetPanel tall={tall} onClose={onClose}>
            <Surface>
              <InSheetContext value>
                <View className="gap-4 px-5" style={{ paddingBottom: bottom + 20 }}>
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
          </SheetPanel>
        </View>
        <ConfirmHost />
        <ToastHost />
      </GestureRoot>
    </Overlay>
  );
}
