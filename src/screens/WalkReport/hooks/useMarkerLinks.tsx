import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { Text } from 'react-native';

import type { TextRenderer } from '../../../components/content/MarkdownBlock';
import { createMentionSplitter } from '../../../domain/markers/markerMentions';
import type { ProjectData } from '../../../domain/projectData';
import { createThemedStyles } from '../../../theme/createThemedStyles';

/** The function turns each of the project's device labels in a text into a link to its marker. */
export function useMarkerLinks({ id: projectId, markers }: ProjectData): TextRenderer {
  const styles = useStyles();
  const navigation = useNavigation();
  return useMemo<TextRenderer>(() => {
    const splitMentions = createMentionSplitter(markers);
    return (content) =>
      splitMentions(content).map(({ text, markerId }, index) =>
        markerId ? (
          <Text
            key={index}
            role="link"
            onPress={() => navigation.navigate('MarkerDetail', { projectId, markerId })}
            style={styles.link}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      );
  }, [markers, navigation, projectId, styles]);
}

const useStyles = createThemedStyles((colors) => ({
  link: { color: colors.info, fontWeight: '700' },
}));
