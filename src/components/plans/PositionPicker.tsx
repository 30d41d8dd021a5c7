import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import LocationPin from './LocationPin';
import NoPlansState from './NoPlansState';
import PlanCanvas from './PlanCanvas';
import SheetPicker from './SheetPicker';
import type { SheetRecord } from '../../api/generated/schema';
import { READING_SCALE, selectSheet } from '../../domain/plans/sheets';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { getViewpoint, useZoom } from '../../hooks/useZoom';
import type { SheetPosition } from '../../navigation/routes';
import ActionButton from '../buttons/ActionButton';
import BottomBar from '../layout/BottomBar';
import ScreenFrame from '../layout/ScreenFrame';
import ScreenHeader from '../layout/ScreenHeader';

interface Props {
  title: string;
  confirmLabel: string;
  sheets: SheetRecord[];
  /** Without a position, the center of this sheet is shown. Defaults to the first floor plan. */
  initialSheetId?: string;
  initialPosition?: SheetPosition & { scale?: number };
  /** The caller unmounts the picker. */
  onConfirm: (position: SheetPosition) => Promise<unknown> | void;
  /** Without it, going back leaves the screen. */
  onClose?: () => void;
}

/** Picks a point by moving the plan under a fixed pin. Render it in place of a screen's content. */
export default function PositionPicker(props: Props): ReactNode {
  const { title, sheets, initialSheetId, initialPosition, onClose } = props;
  const [sheetId, setSheetId] = useState(initialPosition?.sheetId ?? initialSheetId);
  const sheet = selectSheet(sheets, sheetId);
  // Every way of going back closes the picker and keeps the screen.
  usePreventRemove(onClose !== undefined, () => onClose?.());
  return (
    <ScreenFrame>
      <ScreenHeader title={title} subtitle={sheet?.title}>
        {sheet && <SheetPicker sheets={sheets} value={sheet.id} onChange={setSheetId} />}
      </ScreenHeader>
      {sheet ? <PickerCanvas key={sheet.id} sheet={sheet} {...props} /> : <NoPlansState />}
    </ScreenFrame>
  );
}

function PickerCanvas({
  sheet,
  initialPosition,
  confirmLabel,
  onConfirm,
}: Props & { sheet: SheetRecord }): ReactNode {
  const [zoom, setFrame] = useZoom({
    content: sheet,
    initialViewpoint:
      initialPosition?.sheetId === sheet.id
        ? { scale: READING_SCALE, ...initialPosition }
        : undefined,
    initialFit: 'cover',
    canCenterEdges: true,
  });
  const [confirmPosition, isConfirming] = useAsyncAction(async () => {
    const { x, y } = getViewpoint(zoom);
    await onConfirm({ sheetId: sheet.id, x, y });
  });
  return (
    <>
      <View style={styles.plan}>
        <PlanCanvas sheet={sheet} zoom={zoom} onFrameChange={setFrame} />
        <View style={styles.pin}>
          <LocationPin />
        </View>
      </View>
      <BottomBar hint="Drag the plan until the pin is on the spot.">
        <ActionButton
          label={confirmLabel}
          icon="checkmark"
          isBusy={isConfirming}
          onPress={confirmPosition}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  plan: { flex: 1 },
  pin: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
