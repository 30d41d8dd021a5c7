import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import BorderlessInput from './BorderlessInput';
import FieldFrame from './FieldFrame';
import WeatherIcon from './WeatherIcon';
import AppIcon from '../../../components/content/AppIcon';
import OptionPicker from '../../../components/forms/OptionPicker';
import {
  getWeatherCondition,
  setWeatherCondition,
  WEATHER_CONDITIONS,
} from '../../../domain/dailyLogs/weather';
import { MIN_TARGET_SIZE } from '../../../theme/tokens';

interface Props {
  value: string;
  error: string | undefined;
  onChange: (value: string) => void;
}

const OPTIONS = [
  { value: '', label: 'Type my own' },
  ...WEATHER_CONDITIONS.map((condition) => ({ value: condition, label: condition })),
];

export default function WeatherField({ value, error, onChange }: Props): ReactNode {
  return (
    <FieldFrame label="Weather" icon={<WeatherIcon weather={value} />} error={error}>
      <BorderlessInput
        aria-label="Weather"
        placeholder="Type or choose"
        value={value}
        onChangeText={onChange}
      />
      <OptionPicker
        label="Conditions"
        options={OPTIONS}
        value={getWeatherCondition(value)}
        onChange={(condition) => onChange(setWeatherCondition(value, condition))}
      >
        <View style={styles.chevron}>
          <AppIcon name="chevron-down" />
        </View>
      </OptionPicker>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chevron: { alignItems: 'center', justifyContent: 'center', width: 56, height: MIN_TARGET_SIZE },
});
