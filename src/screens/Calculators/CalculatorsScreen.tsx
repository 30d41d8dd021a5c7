import { type ReactNode, useState } from 'react';

import BatteryCalculator from './components/BatteryCalculator';
import DipSwitchCalculator from './components/DipSwitchCalculator';
import VoltageDropCalculator from './components/VoltageDropCalculator';
import SegmentedControl from '../../components/forms/SegmentedControl';
import ScreenFrame from '../../components/layout/ScreenFrame';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScrollContent from '../../components/layout/ScrollContent';
import ListToolbar from '../../components/lists/ListToolbar';

const CALCULATORS = {
  battery: BatteryCalculator,
  voltageDrop: VoltageDropCalculator,
  dipSwitch: DipSwitchCalculator,
};

export default function CalculatorsScreen(): ReactNode {
  const [name, setName] = useState<keyof typeof CALCULATORS>('battery');
  const Calculator = CALCULATORS[name];
  return (
    <ScreenFrame>
      <ScreenHeader title="Calculators" subtitle="Work without signal" />
      <ListToolbar>
        <SegmentedControl
          label="Calculator"
          value={name}
          onChange={setName}
          options={[
            { value: 'battery', label: 'Battery' },
            { value: 'voltageDrop', label: 'Voltage drop' },
            { value: 'dipSwitch', label: 'DIP switch' },
          ]}
        />
      </ListToolbar>
      <ScrollContent key={name} keyboardDismissMode="on-drag">
        <Calculator />
      </ScrollContent>
    </ScreenFrame>
  );
}
