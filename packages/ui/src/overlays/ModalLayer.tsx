import type { ReactNode } from "react";
import { Modal } from "react-native";

export interface LayerProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function ModalLayer({ title, onClose, children }: LayerProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
