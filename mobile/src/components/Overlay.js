import { Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

// iOS shows no next sheet, picker or share sheet while one is still fading out.
const ANIMATION = Platform.OS === 'ios' ? 'none' : 'fade';

/** Lies over the whole screen for as long as it is rendered. Android's Back and Escape call `onClose`. */
export const Overlay = ({ label, onClose, children }) => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
    animationType={ANIMATION}
    aria-label={label}
    onRequestClose={onClose}
  >
    {/* On Android a modal is a window of its own, outside the app's root. */}
    <GestureHandlerRootView>{children}</GestureHandlerRootView>
  </Modal>
);
