import type { ReactNode } from 'react';

import AddressStepper from './AddressStepper';
import FormulaCard from './FormulaCard';
import OptionRow from './OptionRow';
import SwitchBank from './SwitchBank';
import SectionLabel from '../../../components/content/SectionLabel';
import RowGroup from '../../../components/lists/RowGroup';
import {
  formatSwitches,
  getMaxAddress,
  listSwitches,
  parseAddress,
  type SwitchLayout,
  toggleSwitch,
} from '../../../domain/calculators/dipSwitch';
import { useFormDraft } from '../../../hooks/useFormDraft';

const INITIAL_FORM: SwitchLayout & { address: string } = {
  address: '1',
  switchCount: 8,
  lowestValueSide: 'left',
};

const NOTES = ['Switch order differs by product. Check the label on the device.'];

export default function DipSwitchCalculator(): ReactNode {
  const { values, updateValues } = useFormDraft('calculator/dip-switch', INITIAL_FORM);
  const { value: address = 0, error } = parseAddress(values.address, values.switchCount);
  const switches = listSwitches(address, values);
  const addends = switches.filter(({ isOn }) => isOn).map(({ value }) => value);
  return (
    <>
      <AddressStepper
        text={values.address}
        address={address}
        maxAddress={getMaxAddress(values.switchCount)}
        error={error}
        onChangeText={(text) => updateValues({ address: text })}
      />
      {!error && (
        <>
          <SectionLabel title={formatSwitches(switches)} />
          <SwitchBank
            switches={switches}
            onToggle={(dipSwitch) =>
              updateValues({ address: String(toggleSwitch(address, dipSwitch)) })
            }
          />
        </>
      )}
      <RowGroup>
        <OptionRow
          label="Switches"
          value={values.switchCount}
          onChange={(switchCount) => updateValues({ switchCount })}
          options={[
            { value: 7, label: '7' },
            { value: 8, label: '8' },
          ]}
        />
        <OptionRow
          label="Lowest value"
          value={values.lowestValueSide}
          onChange={(lowestValueSide) => updateValues({ lowestValueSide })}
          options={[
            { value: 'left', label: 'Left' },
            { value: 'right', label: 'Right' },
          ]}
        />
      </RowGroup>
      <FormulaCard
        formula="Add the values of the switches that are on."
        calculation={addends.length > 1 ? `${addends.join(' + ')} = ${address}` : undefined}
        notes={NOTES}
      />
    </>
  );
}
