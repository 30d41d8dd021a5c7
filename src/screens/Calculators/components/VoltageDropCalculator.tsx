import type { ReactNode } from 'react';

import FormulaCard from './FormulaCard';
import OptionRow from './OptionRow';
import QuantityGrid from './QuantityGrid';
import QuantityInput from './QuantityInput';
import ResultCard, { type ResultSummary } from './ResultCard';
import RowGroup from '../../../components/lists/RowGroup';
import { formatQuantity, parseQuantity } from '../../../domain/calculators/quantity';
import {
  calculateVoltageDrop,
  CIRCUIT_CURRENT_RULE,
  DEFAULT_MINIMUM_VOLTS,
  DEFAULT_START_VOLTS,
  type NotificationCircuit,
  OHMS_PER_1000_FEET,
  parseMinimumVolts,
  RUN_LENGTH_RULE,
  VOLTAGE_RULE,
  type VoltageDrop,
  WIRE_GAUGES,
  type WireGauge,
} from '../../../domain/calculators/voltageDrop';
import { useFormDraft } from '../../../hooks/useFormDraft';

const INITIAL_FORM = {
  amps: '',
  oneWayFeet: '',
  startVolts: String(DEFAULT_START_VOLTS),
  minimumVolts: String(DEFAULT_MINIMUM_VOLTS),
  gauge: 14 as WireGauge,
};

const RESISTANCES = WIRE_GAUGES.map((gauge) => `${OHMS_PER_1000_FEET[gauge]} for ${gauge} AWG`);

const NOTES = [
  `Ohms per 1,000 ft of solid copper: ${RESISTANCES.join(', ')}.`,
  'This puts the whole load at the end of the run, which is the worst case. The end voltage and the longest run are rounded down.',
  `${DEFAULT_START_VOLTS} V is 85% of 24 V. Use the panel’s and the devices’ own figures if they differ.`,
];

export default function VoltageDropCalculator(): ReactNode {
  const { values, updateValues } = useFormDraft('calculator/voltage-drop', INITIAL_FORM);
  const current = parseQuantity(values.amps, CIRCUIT_CURRENT_RULE);
  const length = parseQuantity(values.oneWayFeet, RUN_LENGTH_RULE);
  const start = parseQuantity(values.startVolts, VOLTAGE_RULE);
  const minimum = parseMinimumVolts(values.minimumVolts, start.value);
  const circuit =
    current.value && length.value && start.value && minimum.value
      ? {
          amps: current.value,
          oneWayFeet: length.value,
          startVolts: start.value,
          minimumVolts: minimum.value,
          gauge: values.gauge,
        }
      : undefined;
  const drop = circuit && calculateVoltageDrop(circuit);
  return (
    <>
      <ResultCard
        figures={[
          { label: 'At the end', value: drop && `${drop.endVolts.toFixed(2)} V` },
          { label: 'Longest run', value: drop && `${formatQuantity(drop.maxOneWayFeet)} ft` },
        ]}
        summary={summarizeDrop(drop, minimum.value)}
      />
      <QuantityGrid>
        <QuantityInput
          label="Load amps"
          value={values.amps}
          error={current.error}
          onChangeText={(amps) => updateValues({ amps })}
        />
        <QuantityInput
          label="One-way feet"
          value={values.oneWayFeet}
          error={length.error}
          onChangeText={(oneWayFeet) => updateValues({ oneWayFeet })}
        />
        <QuantityInput
          label="Start volts"
          value={values.startVolts}
          error={start.error}
          onChangeText={(startVolts) => updateValues({ startVolts })}
        />
        <QuantityInput
          label="Minimum volts"
          value={values.minimumVolts}
          error={minimum.error}
          onChangeText={(minimumVolts) => updateValues({ minimumVolts })}
        />
      </QuantityGrid>
      <RowGroup>
        <OptionRow
          label="AWG"
          value={values.gauge}
          onChange={(gauge) => updateValues({ gauge })}
          options={WIRE_GAUGES.map((gauge) => ({ value: gauge, label: String(gauge) }))}
        />
      </RowGroup>
      <FormulaCard
        formula="Drop = A × 2 × one-way ft × ohms ÷ 1,000"
        calculation={circuit && drop && formatCalculation(circuit, drop)}
        notes={NOTES}
      />
    </>
  );
}

function summarizeDrop(drop: VoltageDrop | undefined, minimumVolts?: number): ResultSummary {
  if (!drop) {
    return { tone: 'neutral', text: 'Enter all four values' };
  }
  return drop.isPassing
    ? { tone: 'success', text: `Pass: meets the ${minimumVolts} V minimum` }
    : { tone: 'warning', text: `Fail: below the ${minimumVolts} V minimum` };
}

function formatCalculation(circuit: NotificationCircuit, drop: VoltageDrop): string {
  const factors = [circuit.amps, 2, circuit.oneWayFeet, OHMS_PER_1000_FEET[circuit.gauge]];
  return `${factors.map(formatQuantity).join(' × ')} ÷ 1,000 = ${drop.dropVolts.toFixed(2)}\u00a0V`;
}
