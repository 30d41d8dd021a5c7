import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MessageRecord } from '../../../api/generated/schema';
import AppIcon from '../../../components/content/AppIcon';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import StatusChip from '../../../components/status/StatusChip';
import { formatCount, joinDetails } from '../../../domain/text';
import { useLinkOpener } from '../../../hooks/useLinkOpener';
import { spacing } from '../../../theme/tokens';

interface Props {
  answer: MessageRecord;
}

export default function AnswerSources({ answer: { mode, sources, webSearch } }: Props): ReactNode {
  const openLink = useLinkOpener();
  const sourceCount = sources.length > 0 && formatCount(sources.length, 'source');
  if (webSearch === 'not_used' && mode === 'standard') {
    return null;
  }
  return (
    <>
      <View style={styles.chips}>
        {webSearch === 'succeeded' && (
          <StatusChip
            tone="info"
            icon="globe-outline"
            label={joinDetails('Searched the web', sourceCount)}
          />
        )}
        {webSearch === 'failed' && (
          <StatusChip tone="warning" icon="warning" label="Couldn’t search the web" />
        )}
        {mode === 'advanced' && <StatusChip icon="map" label="Advanced" />}
      </View>
      {sources.length > 0 && (
        <RowGroup>
          {sources.map(({ title, url }) => (
            <ListRow
              key={url}
              title={title}
              subtitle={URL.canParse(url) ? new URL(url).hostname : url}
              trailing={<AppIcon name="open-outline" size={18} color="textSubtle" />}
              onPress={() => openLink(url)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
});
