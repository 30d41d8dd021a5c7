import type { ReactNode } from 'react';

import RemovedState from './RemovedState';
import ScreenFrame from '../layout/ScreenFrame';
import ScreenHeader from '../layout/ScreenHeader';

interface Props {
  title: string;
}

/** Replaces a detail screen whose record was deleted while it was open. */
export default function RemovedRecordScreen({ title }: Props): ReactNode {
  return (
    <ScreenFrame>
      <ScreenHeader title={title} />
      <RemovedState reason="Someone removed this from the project." />
    </ScreenFrame>
  );
}
