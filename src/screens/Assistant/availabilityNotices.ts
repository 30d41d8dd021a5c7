import { getFailureMessage } from '../../api/errorMessages';
import type { IconName } from '../../components/content/AppIcon';

export const AVAILABILITY_NOTICES = {
  offline: {
    icon: 'cloud-offline',
    title: "You're offline",
    message: 'Calculators and conversations you’ve opened still work.',
  },
  notConfigured: {
    icon: 'construct',
    title: getFailureMessage('assistant_not_configured'),
    message: 'The calculators work without it.',
  },
} satisfies Record<string, { icon: IconName; title: string; message: string }>;
