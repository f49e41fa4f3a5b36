import type { ReactNode } from "react";
import { Modal, Platform } from "react-native";

export interface LayerProps {
  title: string;
  onClose: () => void;
  /** Another layer lies on top. */
  covered?: boolean;
  children: ReactNode;
}

export function ModalLayer({ title, onClose, covered, children }: LayerProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      // A phone hides a covered modal from screen readers by itself.
      aria-hidden={Platform.OS === "web" && covered}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
