import type { ReactNode } from 'react';

import FormulaCard from './FormulaCard';
import OptionRow from './OptionRow';
import QuantityGrid from './QuantityGrid';
import QuantityInput from './QuantityInput';
import ResultCard, { type ResultSummary } from './ResultCard';
import RowGroup from '../../../components/lists/RowGroup';
import {
  type BatteryLoad,
  type BatterySize,
  calculateBatterySize,
  COMMON_BATTERY_AMP_HOURS,
  PANEL_CURRENT_RULE,
  SAFETY_FACTORS,
  STANDBY_HOURS,
} from '../../../domain/calculators/battery';
import { parseQuantity } from '../../../domain/calculators/quantity';
import { useFormDraft } from '../../../hooks/useFormDraft';

interface BatteryForm extends Pick<BatteryLoad, 'alarmMinutes' | 'edition'> {
  standbyAmps: string;
  alarmAmps: string;
}

const INITIAL_FORM: BatteryForm = {
  standbyAmps: '',
  alarmAmps: '',
  alarmMinutes: 5,
  edition: 'since2022',
};

const NOTES = [
  `The factor is ${SAFETY_FACTORS.since2022} from NFPA 72-2022, and ${SAFETY_FACTORS.earlier.toFixed(2)} in earlier editions. Use 15 minutes for voice evacuation. The result is rounded up.`,
  `Common sizes: ${COMMON_BATTERY_AMP_HOURS.join(', ')} Ah. Check that the panel’s charger is listed for the size.`,
];

export default function BatteryCalculator(): ReactNode {
  const { values, updateValues } = useFormDraft('calculator/battery', INITIAL_FORM);
  const standby = parseQuantity(values.standbyAmps, PANEL_CURRENT_RULE);
  const alarm = parseQuantity(values.alarmAmps, PANEL_CURRENT_RULE);
  const load =
    standby.value && alarm.value
      ? { ...values, standbyAmps: standby.value, alarmAmps: alarm.value }
      : undefined;
  const size = load && calculateBatterySize(load);
  return (
    <>
      <ResultCard
        figures={[
          { label: 'You need', value: size && `${size.requiredAmpHours.toFixed(2)} Ah` },
          {
            label: 'Battery size',
            value: size?.batteryAmpHours ? `${size.batteryAmpHours} Ah` : undefined,
          },
        ]}
        summary={summarizeSize(size)}
      />
      <QuantityGrid>
        <QuantityInput
          label="Standby amps"
          value={values.standbyAmps}
          error={standby.error}
          onChangeText={(standbyAmps) => updateValues({ standbyAmps })}
        />
        <QuantityInput
          label="Alarm amps"
          value={values.alarmAmps}
          error={alarm.error}
          onChangeText={(alarmAmps) => updateValues({ alarmAmps })}
        />
      </QuantityGrid>
      <RowGroup>
        <OptionRow
          label="Alarm time"
          value={values.alarmMinutes}
          onChange={(alarmMinutes) => updateValues({ alarmMinutes })}
          options={[
            { value: 5, label: '5 min' },
            { value: 15, label: '15 min' },
          ]}
        />
        <OptionRow
          label="NFPA 72"
          value={values.edition}
          onChange={(edition) => updateValues({ edition })}
          options={[
            { value: 'since2022', label: '2022 on' },
            { value: 'earlier', label: 'Earlier' },
          ]}
        />
      </RowGroup>
      <FormulaCard
        formula={`(standby A × ${STANDBY_HOURS} h + alarm A × minutes ÷ 60) × factor`}
        calculation={load && size && formatCalculation(load, size)}
        notes={NOTES}
      />
    </>
  );
}

function summarizeSize(size: BatterySize | undefined): ResultSummary {
  if (!size) {
    return { tone: 'neutral', text: 'Enter both currents in amps' };
  }
  return size.batteryAmpHours
    ? { tone: 'success', text: `Use ${size.batteryAmpHours} Ah batteries` }
    : { tone: 'warning', text: 'Above the common sizes. Ask the panel’s maker.' };
}

function formatCalculation(load: BatteryLoad, size: BatterySize): string {
  const standby = `${load.standbyAmps} × ${STANDBY_HOURS}`;
  const alarm = `${load.alarmAmps} × ${load.alarmMinutes} ÷ 60`;
  const factor = SAFETY_FACTORS[load.edition].toFixed(2);
  return `(${standby} + ${alarm}) × ${factor} = ${size.requiredAmpHours.toFixed(2)}\u00a0Ah`;
}
