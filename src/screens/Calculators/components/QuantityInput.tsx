import type { ReactNode } from 'react';

import LabeledInput from '../../../components/forms/LabeledInput';

interface Props {
  label: string;
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

export default function QuantityInput(inputProps: Props): ReactNode {
  return (
    <LabeledInput inputMode="decimal" returnKeyType="done" selectTextOnFocus {...inputProps} />
  );
}
