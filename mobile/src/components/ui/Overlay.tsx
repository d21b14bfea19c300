import type { ReactNode } from 'react';
import { Modal, Platform, View } from 'react-native';

type Props = { label: string; onClose: () => void; children: ReactNode };

/** Covers the screen, and brings Android's back button, Escape and a focus trap. */
export function Overlay({ label, onClose, children }: Props): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // On the web a modal has no role, Escape or focus trap until its own fade ends, so CSS fades it there.
      // iOS may refuse a modal while another fades out, and one sheet often replaces another.
      animationType={Platform.OS === 'android' ? 'fade' : 'none'}
      aria-label={label}
      onRequestClose={onClose}
    >
      <View className="flex-1 web:motion-safe:animate-appear">{children}</View>
    </Modal>
  );
}
