import { type ReactNode, createContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { classes } from '@/lib/classes';
import { GestureRoot } from '@/lib/gesture-root';
import { ConfirmHost } from './Confirm';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Pressable } from './Pressable';
import { SheetPanel } from './SheetPanel';
import { Surface } from './Surface';
import { PinnedText, Text } from './Text';
import { ToastHost } from './ToastHost';
import { confirmDiscard, useDiscardPrompt } from './useDiscardPrompt';

export const InSheetContext = createContext(false);

type Props = {
  open: boolean;
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** A fixed height, for content that changes while it is typed into. */
  tall?: boolean;
  /** It holds typed text, so every way of closing it asks first. */
  unsaved?: boolean;
  children?: ReactNode;
};

/** A browser's back button leaves the screen under the sheet. */
function LeavePrompt(): null {
  useDiscardPrompt(true);
  return null;
}

export function Sheet({ open, title, onClose, footer, tall = false, unsaved, children }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  if (!open) return null;

  async function askToClose(): Promise<void> {
    if (await confirmDiscard()) onClose();
  }
  const close = unsaved ? () => void askToClose() : onClose;

  return (
    <Overlay label={title} onClose={close}>
      <GestureRoot style={{ flex: 1 }}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={close}
          className="absolute inset-0 bg-black/60"
        />
        <View pointerEvents="box-none" className="w-full max-w-form flex-1 self-center md:max-w-dialog">
          <Surface>
            <InSheetContext value>
              <SheetPanel
                tall={tall}
                onDragAway={unsaved ? undefined : onClose}
                heading={
                  <View className="flex-row items-center gap-3 px-5 pb-3">
                    <PinnedText>
                      <Text
                        role="heading"
                        aria-level={2}
                        variant="title"
                        numberOfLines={3}
                        className="flex-1"
                      >
                        {title}
                      </Text>
                    </PinnedText>
                    <IconButton icon="close" label="Close" onPress={close} />
                  </View>
                }
                footer={
                  <View
                    className={classes('gap-2 px-5', Boolean(footer) && 'border-t border-line pt-3')}
                    style={{ paddingBottom: bottom + 16 }}
                  >
                    <PinnedText>{footer}</PinnedText>
                  </View>
                }
              >
                <View className={classes('gap-4 px-5 py-1', Boolean(footer) && 'pb-4')}>{children}</View>
              </SheetPanel>
            </InSheetContext>
          </Surface>
        </View>
        {unsaved && <LeavePrompt />}
        <ConfirmHost overSheet />
        <ToastHost overSheet />
      </GestureRoot>
    </Overlay>
  );
}
