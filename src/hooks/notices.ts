import { AccessibilityInfo } from 'react-native';
import type { default as FlashMessage, MessageOptions } from 'react-native-flash-message';

const SUCCESS_DURATION_MS = 2_500;
const WARNING_DURATION_MS = 6_000;

// A Modal is a window of its own, so each has a host. The last host is the topmost.
const hosts: FlashMessage[] = [];
let visibleNotice: MessageOptions | null = null;

/** Returns the function that unregisters `host`. A notice outlives the sheet that raised it. */
export function registerNoticeHost(host: FlashMessage): () => void {
  hideNotice();
  hosts.push(host);
  return () => {
    const notice = host === hosts.at(-1) ? visibleNotice : null;
    hosts.splice(hosts.indexOf(host), 1);
    if (notice) {
      showNotice(notice);
    }
  };
}

function showNotice(notice: MessageOptions): void {
  function clearNotice(): void {
    if (visibleNotice === notice) {
      visibleNotice = null;
    }
  }

  visibleNotice = notice;
  hosts.at(-1)?.showMessage({ ...notice, onHide: clearNotice });
}

export function hideNotice(): void {
  if (visibleNotice) {
    visibleNotice = null;
    hosts.at(-1)?.hideMessage();
  }
}

export function showSuccessNotice(message: string): void {
  showNotice({ type: 'success', message, duration: SUCCESS_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showWarningNotice(message: string, description: string): void {
  showNotice({ type: 'warning', message, description, duration: WARNING_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(`${message}. ${description}`);
}
