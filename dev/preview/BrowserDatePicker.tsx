import type { CSSProperties, ReactNode } from 'react';

import { formatLocalDate } from '../../src/domain/dates';
import type { DatePickerProps } from '../../src/services/DatePicker';

const OVERLAY_STYLE: CSSProperties = { position: 'absolute', inset: 0, width: '100%', opacity: 0 };

export default function BrowserDatePicker({
  label,
  value,
  onChange,
  children,
}: DatePickerProps): ReactNode {
  return (
    <>
      {children}
      <input
        type="date"
        aria-label={label}
        value={value}
        max={formatLocalDate(new Date())}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => target.value && onChange(target.value)}
        style={OVERLAY_STYLE}
      />
    </>
  );
}
