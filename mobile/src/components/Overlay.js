import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Modal, Platform } from 'react-native';
import { useServices } from '../services/context';
import { useTheme } from '../theme/ThemeProvider';

// iOS shows no next sheet, picker or share sheet while one is still fading out.
const ANIMATION = Platform.OS === 'ios' ? 'none' : 'fade';

/** Lies over the whole screen for as long as it is rendered. Android's Back and Escape call `onClose`. */
export function Overlay({ label, onClose, children }) {
  const { GestureRoot } = useServices();
  const { reducedMotion } = useTheme();
  // In a browser, a modal whose fade is cut short never becomes a dialog, nor hears Escape.
  const [animation] = useState(reducedMotion ? 'none' : ANIMATION);
  const navigation = useNavigation();
  // A browser's back button would leave it lying over another screen.
  useEffect(() => navigation.addListener('blur', () => onClose()), [navigation, onClose]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      animationType={animation}
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a window of its own, outside the app's root. */}
      <GestureRoot style={{ flex: 1 }}>{children}</GestureRoot>
    </Modal>
  );
}
