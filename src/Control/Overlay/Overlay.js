import { Modal } from 'react-native';

// A see-through layer over the whole window, for as long as it is mounted.
export default function Overlay({ label, onShow, onClose, children }) {
  return (
    <Modal
      transparent
      visible
      aria-label={label}
      // On the web a covered modal loses its `role`, and falls back on this.
      accessibilityRole="dialog"
      onShow={onShow}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
