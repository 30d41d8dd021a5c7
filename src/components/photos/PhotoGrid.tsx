import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import PhotoImage from './PhotoImage';
import TouchTarget from '../buttons/TouchTarget';
import TileGrid from '../layout/TileGrid';

interface Props {
  mediaIds: string[];
  columnCount?: number;
}

/** A record's photos; each opens the full-screen viewer. */
export default function PhotoGrid({ mediaIds, columnCount = 2 }: Props): ReactNode {
  const navigation = useNavigation();
  if (mediaIds.length === 0) {
    return null;
  }
  return (
    <TileGrid columnCount={columnCount}>
      {mediaIds.map((mediaId, index) => (
        <TouchTarget
          key={mediaId}
          label={`Open photo ${index + 1} of ${mediaIds.length}`}
          onPress={() => navigation.navigate('PhotoViewer', { mediaIds, index })}
        >
          <PhotoImage mediaId={mediaId} style={styles.photo} />
        </TouchTarget>
      ))}
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 4 / 3 },
});
