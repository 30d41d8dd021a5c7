import { convertToMillionths, MILLION, type QuantityRule, roundUpToHundredths } from './quantity';

export const PANEL_CURRENT_RULE: QuantityRule = { maximum: 100, unit: 'A' };
export const STANDBY_HOURS = 24;
export const SAFETY_FACTORS = { since2022: 1.25, earlier: 1.2 };
export const COMMON_BATTERY_AMP_HOURS = [7, 12, 18, 26, 33, 40, 55, 75, 100];

export interface BatteryLoad {
  standbyAmps: number;
  alarmAmps: number;
  alarmMinutes: 5 | 15;
  /** The edition of NFPA 72. */
  edition: keyof typeof SAFETY_FACTORS;
}

export interface BatterySize {
  /** Rounded up. */
  requiredAmpHours: number;
  /** Undefined if the largest common size is too small. */
  batteryAmpHours: number | undefined;
}

export function calculateBatterySize(load: BatteryLoad): BatterySize {
  const microampMinutes =
    convertToMillionths(load.standbyAmps) * BigInt(STANDBY_HOURS * 60) +
    convertToMillionths(load.alarmAmps) * BigInt(load.alarmMinutes);
  const requiredAmpHours = roundUpToHundredths(
    microampMinutes * convertToMillionths(SAFETY_FACTORS[load.edition]),
    60n * MILLION * MILLION,
  );
  return {
    requiredAmpHours,
    batteryAmpHours: COMMON_BATTERY_AMP_HOURS.find((size) => size >= requiredAmpHours),
  };
}
