import type { ReactNode } from 'react';
import { View } from 'react-native';

import MissingImageChip from './MissingImageChip';
import SheetImage from './SheetImage';
import ZoomableView from './ZoomableView';
import type { SheetRecord } from '../../api/generated/schema';
import { listTilesInRegion } from '../../domain/plans/sheetTiles';
import type { RenderWindow, Size } from '../../domain/plans/zoom';
import { useRenderWindow } from '../../hooks/useRenderWindow';
import { getViewpoint, setViewpoint, type Zoom } from '../../hooks/useZoom';
import AppearanceProvider from '../../theme/AppearanceProvider';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { fixedColors, FLOATING_SHADOW, radius, spacing } from '../../theme/tokens';
import IconButton from '../buttons/IconButton';

interface Props {
  sheet: SheetRecord;
  zoom: Zoom;
  onFrameChange: (frame: Size) => void;
  /** Returns a PlanAnchor for each pin inside the window. */
  renderPins?: (renderWindow: RenderWindow) => ReactNode;
}

// Below this scale the overview has enough detail, and tiles would only fill the memory.
const MIN_TILE_SCALE = 0.25;
const BUTTON_ZOOM_FACTOR = 2;

/** A sheet that zooms: its overview, with only the visible tiles mounted above it. */
export default function PlanCanvas({ sheet, zoom, onFrameChange, renderPins }: Props): ReactNode {
  const styles = useStyles();
  const renderWindow = useRenderWindow(zoom);
  const tiles =
    renderWindow && renderWindow.scale >= MIN_TILE_SCALE
      ? listTilesInRegion(sheet, renderWindow)
      : [];

  function zoomBy(factor: number): void {
    const viewpoint = getViewpoint(zoom);
    setViewpoint(zoom, { ...viewpoint, scale: viewpoint.scale * factor }, 'animated');
  }

  return (
    <View style={styles.canvas}>
      <AppearanceProvider scheme="light">
        <ZoomableView zoom={zoom} onFrameChange={onFrameChange}>
          <View accessible role="img" aria-label={`Plan ${sheet.sheetNumber}`} style={styles.sheet}>
            <SheetImage
              url={sheet.imageUrl}
              left={0}
              top={0}
              width={sheet.width}
              height={sheet.height}
            />
            {tiles.map((tile) => (
              <SheetImage key={tile.url} {...tile} />
            ))}
          </View>
          {renderWindow && renderPins?.(renderWindow)}
        </ZoomableView>
      </AppearanceProvider>
      <MissingImageChip url={tiles.at(-1)?.url ?? sheet.imageUrl} />
      <View style={styles.zoomButtons}>
        <IconButton icon="add" label="Zoom in" onPress={() => zoomBy(BUTTON_ZOOM_FACTOR)} />
        <IconButton icon="remove" label="Zoom out" onPress={() => zoomBy(1 / BUTTON_ZOOM_FACTOR)} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  canvas: { flex: 1, backgroundColor: colors.surfaceInset },
  sheet: { flex: 1, backgroundColor: fixedColors.white },
  zoomButtons: {
    position: 'absolute',
    right: spacing.medium,
    bottom: spacing.medium,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
}));
