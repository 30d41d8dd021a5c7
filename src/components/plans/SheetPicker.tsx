import type { ReactNode } from 'react';

import type { SheetRecord } from '../../api/generated/schema';
import { sortSheets } from '../../domain/plans/sheets';
import { joinDetails } from '../../domain/text';
import FilterPill from '../forms/FilterPill';
import OptionPicker from '../forms/OptionPicker';

interface Props {
  sheets: SheetRecord[];
  /** Listed before the sheets. */
  extraOptions?: { value: string; label: string }[];
  value: string;
  onChange: (value: string) => void;
}

export default function SheetPicker({
  sheets,
  extraOptions = [],
  value,
  onChange,
}: Props): ReactNode {
  const sheetOptions = sortSheets(sheets).map((sheet) => ({
    value: sheet.id,
    label: joinDetails(sheet.sheetNumber, sheet.title),
  }));
  const shortLabel =
    sheets.find(({ id }) => id === value)?.sheetNumber ??
    extraOptions.find((option) => option.value === value)?.label;
  return (
    <OptionPicker
      label="Sheet"
      options={[...extraOptions, ...sheetOptions]}
      value={value}
      onChange={onChange}
    >
      <FilterPill label={shortLabel ?? 'Sheet'} icon="chevron-down" />
    </OptionPicker>
  );
}
