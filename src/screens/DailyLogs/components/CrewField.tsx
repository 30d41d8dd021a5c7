import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import BorderlessInput from './BorderlessInput';
import FieldFrame from './FieldFrame';
import IconButton from '../../../components/buttons/IconButton';
import { MAX_CREW_COUNT } from '../../../domain/limits';

interface Props {
  value: number;
  onChange: (value: number) => void;
}

export default function CrewField({ value, onChange }: Props): ReactNode {
  return (
    <FieldFrame label="Crew">
      <IconButton
        icon="remove"
        label="Decrease crew"
        isDisabled={value === 0}
        onPress={() => onChange(value - 1)}
      />
      <BorderlessInput
        aria-label="Crew count"
        inputMode="numeric"
        selectTextOnFocus
        maxLength={String(MAX_CREW_COUNT).length}
        maxFontSizeMultiplier={1.4}
        value={String(value)}
        onChangeText={(text) => onChange(Number(text.replace(/\D/g, '')))}
        style={styles.count}
      />
      <IconButton
        icon="add"
        label="Increase crew"
        isDisabled={value >= MAX_CREW_COUNT}
        onPress={() => onChange(value + 1)}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ count: { fontWeight: '600', textAlign: 'center' } });
