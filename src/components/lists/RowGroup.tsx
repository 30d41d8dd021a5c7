import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import GroupedRow from './GroupedRow';

interface Props {
  children: ReactNode;
}

/** A card of a few rows with separators. */
export default function RowGroup({ children }: Props): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <GroupedRow key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupedRow>
      ))}
    </View>
  );
}
