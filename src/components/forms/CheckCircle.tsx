import type { ReactNode } from 'react';

import AppIcon from '../content/AppIcon';

interface Props {
  isChecked: boolean;
}

export default function CheckCircle({ isChecked }: Props): ReactNode {
  return (
    <AppIcon
      name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
      size={28}
      color={isChecked ? 'success' : 'textSubtle'}
    />
  );
}
