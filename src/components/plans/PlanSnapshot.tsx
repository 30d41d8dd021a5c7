import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import LocationPin, { PIN_SIZE } from './LocationPin';
import MissingImageChip from './MissingImageChip';
import SheetImage from './SheetImage';
import {
  findSnapshotRevision,
  isPlaced,
  type SnapshotTarget,
} from '../../domain/plans/sheetPositions';
import { listSnapshotImages } from '../../domain/plans/snapshotImages';
import type { ProjectData } from '../../domain/projectData';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { colorTokens, fixedColors, radius, spacing } from '../../theme/tokens';
import TouchTarget from '../buttons/TouchTarget';
import AppIcon from '../content/AppIcon';
import AppText from '../content/AppText';

interface Props {
  project: Pick<ProjectData, 'id' | 'sheets'>;
  /** Nothing is rendered if it has no position. */
  target: SnapshotTarget;
  /** A thumbnail is not a control, so that it can sit inside a row. */
  variant?: keyof typeof VARIANTS;
  /** Centered on the point, in place of the red pin. */
  pin?: ReactNode;
}

const VARIANTS = { card: { height: 168, scale: 0.5 }, thumbnail: { height: 92, scale: 0.3125 } };

/** A crop of the plan around a marker or an RFI. The card opens the plan there. */
export default function PlanSnapshot({ project, target, variant = 'card', pin }: Props): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { width: windowWidth } = useWindowDimensions();
  const sheet = project.sheets.find(({ id }) => id === target.sheetId);
  const revision = findSnapshotRevision(target, sheet);
  if (!revision || !isPlaced(target)) {
    return null;
  }

  const { height, scale } = VARIANTS[variant];
  const width = variant === 'card' ? windowWidth : height;
  const images = listSnapshotImages(target, revision, {
    width: width / scale,
    height: height / scale,
  });
  const crop = (
    <>
      <View aria-hidden style={styles.origin}>
        {images.map((image) => (
          <SheetImage
            key={image.url}
            url={image.url}
            left={image.left * scale}
            top={image.top * scale}
            width={image.width * scale}
            height={image.height * scale}
          />
        ))}
      </View>
      {!target.snapshotUrl && (pin ?? <LocationPin height={PIN_SIZE.height * scale} />)}
    </>
  );
  if (variant === 'thumbnail' || !sheet) {
    return <View style={[styles.frame, styles[variant]]}>{crop}</View>;
  }

  const focus = { sheetId: sheet.id, x: target.x, y: target.y };
  return (
    <TouchTarget
      label={`Open plan ${sheet.sheetNumber}`}
      onPress={() => navigation.navigate('Plan', { projectId: project.id, focus })}
      style={[styles.frame, styles.card]}
    >
      {crop}
      {images[0] && <MissingImageChip url={images[0].url} />}
      <View style={styles.badge}>
        <AppText variant="chip" color="onAccent" numberOfLines={1} style={styles.badgeText}>
          {target.sheetNumber ?? sheet.sheetNumber}
        </AppText>
        <AppIcon name="expand" size={14} color="onAccent" />
      </View>
    </TouchTarget>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: fixedColors.white,
    overflow: 'hidden',
  },
  card: { height: VARIANTS.card.height, borderRadius: radius.card },
  thumbnail: {
    width: VARIANTS.thumbnail.height,
    height: VARIANTS.thumbnail.height,
    borderRadius: radius.input,
  },
  origin: { position: 'absolute', left: '50%', top: '50%' },
  badge: {
    position: 'absolute',
    right: spacing.small,
    bottom: spacing.small,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '60%',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.chip,
    backgroundColor: colorTokens.light.text,
  },
  badgeText: { flexShrink: 1 },
}));
