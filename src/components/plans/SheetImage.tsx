import { Image } from 'expo-image';
import { memo, type ReactNode } from 'react';

import type { SheetTile } from '../../domain/plans/sheetTiles';
import { useOfflineFileUri } from '../../query/useFileUri';

/** A tile, overview or snapshot at a position in its parent. */
function SheetImage({ url, ...bounds }: SheetTile): ReactNode {
  const { data: uri } = useOfflineFileUri(url);
  if (!uri) {
    return null;
  }
  // With "fill", expo-image keeps the full resolution, so a zoom by transform stays sharp.
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      contentFit="fill"
      cachePolicy="none"
      draggable={false}
      recyclingKey={url}
      style={{ position: 'absolute', ...bounds }}
    />
  );
}

export default memo(SheetImage);
