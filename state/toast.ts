import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

function show(
  type: 'success' | 'error',
  message: string,
  visibilityTime: number,
  onPress?: () => void,
) {
  Toast.show({ type, text1: message, visibilityTime, props: { onPress } });
  AccessibilityInfo.announceForAccessibility(message);
}

export const showToast = (message: string): void => show('success', message, 2500);

/** Takes a sentence, or an Error whose message is one. */
export const showError = (error: unknown): void =>
  show('error', error instanceof Error ? error.message : String(error), 5000);

/** Stays long enough to be noticed, and opens what it is about. */
export const showWarning = (message: string, open?: () => void): void =>
  show('error', message, 15_000, open);
