import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import TileGrid from '../../../components/layout/TileGrid';

interface Props {
  children: ReactNode;
}

const MIN_TWO_COLUMN_WIDTH = 280;

/** Inputs in two columns, or in one where large text would wrap their labels. */
export default function QuantityGrid({ children }: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale < MIN_TWO_COLUMN_WIDTH ? 1 : 2;
  return <TileGrid columnCount={columnCount}>{children}</TileGrid>;
}
