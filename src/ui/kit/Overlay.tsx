import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

interface OverlayProps {
  readonly label: string;
  /** Called by Android's back button. */
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** A transparent window above the app. On Android a window needs its own gesture root. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={() => onClose()}
    >
      <GestureHandlerRootView>{children}</GestureHandlerRootView>
    </Modal>
  );
}
