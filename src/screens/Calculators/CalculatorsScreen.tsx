import { type ReactNode, useState } from 'react';

import BatteryCalculator from './components/BatteryCalculator';
import DipSwitchCalculator from './components/DipSwitchCalculator';
import VoltageDropCalculator from './components/VoltageDropCalculator';
import ListToolbar from '../../components/ListToolbar';
import ScreenFrame from '../../components/ScreenFrame';
import ScreenHeader from '../../components/ScreenHeader';
import ScrollContent from '../../components/ScrollContent';
import SegmentedControl from '../../components/SegmentedControl';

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
