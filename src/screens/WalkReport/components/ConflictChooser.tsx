import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import VersionOption from './VersionOption';
import type { ReportDocument } from '../../../api/generated/schema';
import ActionButton from '../../../components/buttons/ActionButton';
import SectionLabel from '../../../components/content/SectionLabel';
import BottomBar from '../../../components/layout/BottomBar';
import ScrollContent from '../../../components/layout/ScrollContent';
import RowGroup from '../../../components/lists/RowGroup';
import NoticeCard from '../../../components/status/NoticeCard';
import {
  listReportDifferences,
  mergeReports,
  type ReportChoices,
  type ReportSide,
} from '../../../domain/reports/reportConflicts';
import { formatCount } from '../../../domain/text';
import { spacing } from '../../../theme/tokens';

interface Props {
  local: ReportDocument;
  remote: ReportDocument;
  onMerge: (document: ReportDocument) => void;
}

const SIDES: { side: ReportSide; title: string }[] = [
  { side: 'local', title: 'Your version' },
  { side: 'remote', title: 'Their version' },
];

export default function ConflictChooser({ local, remote, onMerge }: Props): ReactNode {
  const [choices, setChoices] = useState<ReportChoices>({});
  const differences = listReportDifferences(local, remote);
  const remainingCount = differences.filter(({ id }) => !choices[id]).length;
  return (
    <>
      <ScrollContent>
        <NoticeCard
          title="Choose what to keep"
          message="The report changed while you were editing. These parts differ."
        />
        {differences.map((difference) => (
          <View key={difference.id} style={styles.difference}>
            <SectionLabel title={difference.label} />
            <View role="radiogroup" aria-label={difference.label}>
              <RowGroup>
                {SIDES.map(({ side, title }) => (
                  <VersionOption
                    key={side}
                    title={title}
                    part={difference[side]}
                    isSelected={choices[difference.id] === side}
                    onSelect={() => setChoices({ ...choices, [difference.id]: side })}
                  />
                ))}
              </RowGroup>
            </View>
          </View>
        ))}
      </ScrollContent>
      <BottomBar
        hint={remainingCount > 0 ? `${formatCount(remainingCount, 'part')} left to choose` : null}
      >
        <ActionButton
          label="Continue"
          isDisabled={remainingCount > 0}
          onPress={() => onMerge(mergeReports(local, remote, choices))}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({ difference: { gap: spacing.medium } });
