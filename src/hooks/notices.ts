import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';

const SUCCESS_DURATION_MS = 2_500;
const WARNING_DURATION_MS = 6_000;

export function showSuccessNotice(message: string): void {
  showMessage({ type: 'success', message, duration: SUCCESS_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showWarningNotice(message: string, description: string): void {
  showMessage({ type: 'warning', message, description, duration: WARNING_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(`${message}. ${description}`);
}
