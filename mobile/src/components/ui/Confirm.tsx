import { type ComponentProps, type ReactNode, useEffect, useId } from 'react';
import { Keyboard, Platform, ScrollView, View } from 'react-native';
import { create } from 'zustand';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Surface } from './Surface';
import { PinnedText, Text } from './Text';

type Question = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** False when agreeing needs no connection. */
  writes?: boolean;
};
type Prompts = { asked: (Question & { resolve: (confirmed: boolean) => void }) | null; hosts: string[] };

const usePrompts = create<Prompts>(() => ({ asked: null, hosts: [] }));

function answer(confirmed: boolean): void {
  const { asked } = usePrompts.getState();
  usePrompts.setState({ asked: null });
  asked?.resolve(confirmed);
}

export function confirm(question: Question): Promise<boolean> {
  answer(false);
  return new Promise((resolve) => usePrompts.setState({ asked: { ...question, resolve } }));
}

function SheetCover({ onClose, children }: ComponentProps<typeof Overlay>): ReactNode {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <View accessibilityViewIsModal onAccessibilityEscape={onClose} className="absolute inset-0">
      {children}
    </View>
  );
}

/** iOS shows nothing over a modal except from inside it, so each sheet has a host and the latest one asks. */
export function ConfirmHost({ overSheet }: { overSheet?: boolean }): ReactNode {
  const id = useId();
  const asked = usePrompts((state) => (state.hosts.at(-1) === id ? state.asked : null));

  useEffect(() => {
    usePrompts.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => {
      usePrompts.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
      if (usePrompts.getState().hosts.length === 0) answer(false);
    };
  }, [id]);

  if (!asked) return null;
  // An answer may close the sheet too, and iOS freezes when two modals close together.
  const Cover = overSheet && Platform.OS === 'ios' ? SheetCover : Overlay;
  return (
    <Cover label={asked.title} onClose={() => answer(false)}>
      <Surface>
        <View className="flex-1 items-center justify-center bg-black/60 p-5">
          <View className="max-h-[85%] w-full max-w-[400px] gap-2 rounded-sheet bg-white p-6">
            <ScrollView className="mb-3 grow-0" contentContainerClassName="gap-2">
              <PinnedText>
                <Text role="heading" aria-level={2} variant="title">
                  {asked.title}
                </Text>
              </PinnedText>
              {asked.message ? <Text tone="muted">{asked.message}</Text> : null}
            </ScrollView>
            <PinnedText>
              <Button
                writes={asked.writes ?? true}
                label={asked.confirmLabel}
                variant={asked.destructive ? 'danger' : 'primary'}
                onPress={() => answer(true)}
              />
              <Button label={asked.cancelLabel ?? 'Not now'} variant="ghost" onPress={() => answer(false)} />
            </PinnedText>
          </View>
        </View>
      </Surface>
    </Cover>
  );
}
