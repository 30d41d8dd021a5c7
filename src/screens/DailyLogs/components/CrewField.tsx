import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import BorderlessInput from './BorderlessInput';
import FieldFrame from './FieldFrame';
import Stepper from '../../../components/forms/Stepper';
import { MAX_CREW_COUNT } from '../../../domain/limits';
import { maxFontScale } from '../../../theme/tokens';

interface Props {
  value: number;
  onChange: (value: number) => void;
}

export default function CrewField({ value, onChange }: Props): ReactNode {
  return (
    <FieldFrame label="Crew">
      <Stepper
        value={value}
        maxValue={MAX_CREW_COUNT}
        decrementLabel="Decrease crew"
        incrementLabel="Increase crew"
        onChange={onChange}
      >
        <BorderlessInput
          aria-label="Crew count"
          inputMode="numeric"
          selectTextOnFocus
          maxLength={String(MAX_CREW_COUNT).length}
          maxFontSizeMultiplier={maxFontScale.control}
          value={String(value)}
          onChangeText={(text) => onChange(Number(text.replace(/\D/g, '')))}
          style={styles.count}
        />
      </Stepper>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ count: { fontWeight: '600', textAlign: 'center' } });
