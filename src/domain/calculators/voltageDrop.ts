import {
  convertToMillionths,
  MILLION,
  type ParsedQuantity,
  parseQuantity,
  type QuantityRule,
  roundUpToHundredths,
} from './quantity';

export const CIRCUIT_CURRENT_RULE: QuantityRule = { maximum: 20, unit: 'A' };
export const RUN_LENGTH_RULE: QuantityRule = { maximum: 50_000, unit: 'ft' };
export const VOLTAGE_RULE: QuantityRule = { maximum: 100, unit: 'V' };
export const DEFAULT_START_VOLTS = 20.4;
export const DEFAULT_MINIMUM_VOLTS = 16;
export const WIRE_GAUGES = [18, 16, 14, 12] as const;

export type WireGauge = (typeof WIRE_GAUGES)[number];

/** Solid copper, by AWG. */
export const OHMS_PER_1000_FEET: Record<WireGauge, number> = {
  18: 7.77,
  16: 4.89,
  14: 3.07,
  12: 1.93,
};

export interface NotificationCircuit {
  amps: number;
  oneWayFeet: number;
  gauge: WireGauge;
  startVolts: number;
  minimumVolts: number;
}

/** Each figure is rounded toward the safe side; `isPassing` is exact. */
export interface VoltageDrop {
  dropVolts: number;
  endVolts: number;
  isPassing: boolean;
  maxOneWayFeet: number;
}

export function parseMinimumVolts(text: string, startVolts: number | undefined): ParsedQuantity {
  const minimum = parseQuantity(text, VOLTAGE_RULE);
  if (minimum.value && startVolts && minimum.value >= startVolts) {
    return { error: 'Must be below the start voltage.' };
  }
  return minimum;
}

/** Assumes that the whole load is at the end of the run. */
export function calculateVoltageDrop(circuit: NotificationCircuit): VoltageDrop {
  // Amps, ohms and feet are each in millionths, and the ohms are per 1,000 ft.
  const unitsPerMicrovolt = MILLION * MILLION * 1000n;
  const unitsPerVolt = unitsPerMicrovolt * MILLION;
  const dropPerMicrofoot =
    convertToMillionths(circuit.amps) * 2n * convertToMillionths(OHMS_PER_1000_FEET[circuit.gauge]);
  const drop = dropPerMicrofoot * convertToMillionths(circuit.oneWayFeet);
  const start = convertToMillionths(circuit.startVolts) * unitsPerMicrovolt;
  const maxDrop = start - convertToMillionths(circuit.minimumVolts) * unitsPerMicrovolt;
  return {
    dropVolts: roundUpToHundredths(drop, unitsPerVolt),
    endVolts: Math.max(0, Number(((start - drop) * 100n) / unitsPerVolt) / 100),
    isPassing: drop <= maxDrop,
    maxOneWayFeet: Number(maxDrop / (dropPerMicrofoot * MILLION)),
  };
}
