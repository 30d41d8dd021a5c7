import { calculateBatterySize } from '../battery';

test.each([
  // (12 + 0.25) x 1.25 = 15.3125
  [0.5, 3, 5, 'since2022', 15.32, 18],
  // (12 + 0.25) x 1.2 = 14.7
  [0.5, 3, 5, 'earlier', 14.7, 18],
  // (20.4 + 2) x 1.25 = 28
  [0.85, 8, 15, 'since2022', 28, 33],
  // (2.4 + 0.1) x 1.2 = 3
  [0.1, 1.2, 5, 'earlier', 3, 7],
  // (4.8 + 0.8) x 1.25 = 7, which floating point makes 7.000000000000001
  [0.2, 3.2, 15, 'since2022', 7, 7],
  [0.200001, 3.2, 15, 'since2022', 7.01, 12],
  // (96 + 1) x 1.25 = 121.25
  [4, 12, 5, 'since2022', 121.25, undefined],
] as const)(
  '%d A standby and %d A for %d min (%s) need %d Ah and size %s',
  (standbyAmps, alarmAmps, alarmMinutes, edition, requiredAmpHours, batteryAmpHours) => {
    const size = calculateBatterySize({ standbyAmps, alarmAmps, alarmMinutes, edition });

    expect(size).toEqual({ requiredAmpHours, batteryAmpHours });
  },
);
