import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import LinkedMarkerRow from './components/LinkedMarkerRow';
import { useRfiForm } from './hooks/useRfiForm';
import ActionButton from '../../components/buttons/ActionButton';
import DiscardDraftButton from '../../components/buttons/DiscardDraftButton';
import TextButton from '../../components/buttons/TextButton';
import AppText from '../../components/content/AppText';
import LabeledInput from '../../components/forms/LabeledInput';
import BottomBar from '../../components/layout/BottomBar';
import ScreenFrame from '../../components/layout/ScreenFrame';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScrollContent from '../../components/layout/ScrollContent';
import withProject from '../../components/layout/withProject';
import PlanSnapshot from '../../components/plans/PlanSnapshot';
import PositionPicker from '../../components/plans/PositionPicker';
import DraftChip from '../../components/status/DraftChip';
import type { ProjectScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';

function NewRfiScreen({ project, params }: ProjectScreenProps<'NewRfi'>): ReactNode {
  const form = useRfiForm(project, params);
  const questionInputRef = useRef<TextInput>(null);
  const [isMovingPin, setIsMovingPin] = useState(false);
  const { marker, position } = form;
  if (isMovingPin || (!marker && !position)) {
    return (
      <PositionPicker
        title="Pin the spot"
        confirmLabel="Use this spot"
        sheets={project.sheets}
        initialPosition={position ?? undefined}
        onConfirm={(nextPosition) => {
          form.movePin(nextPosition);
          setIsMovingPin(false);
        }}
        onClose={isMovingPin ? () => setIsMovingPin(false) : undefined}
      />
    );
  }
  return (
    <ScreenFrame>
      <ScreenHeader title="New RFI" subtitle={project.name}>
        <DraftChip status={form.draftStatus} />
      </ScreenHeader>
      <ScrollContent>
        <LabeledInput
          label="Subject"
          placeholder="The problem in a few words"
          returnKeyType="next"
          submitBehavior="submit"
          value={form.values.subject}
          onChangeText={(subject) => form.updateValues({ subject })}
          onSubmitEditing={() => questionInputRef.current?.focus()}
          error={form.errors.subject}
        />
        <LabeledInput
          ref={questionInputRef}
          label="Question"
          placeholder="What did you find, and what do you need to know?"
          multiline
          value={form.values.question}
          onChangeText={(question) => form.updateValues({ question })}
          error={form.errors.question}
        />
        <View style={styles.locationHeader}>
          <AppText role="heading" variant="label">
            Location
          </AppText>
          {!marker && <TextButton label="Move pin" onPress={() => setIsMovingPin(true)} />}
        </View>
        {position && <PlanSnapshot project={project} target={position} />}
        {marker && <LinkedMarkerRow marker={marker} />}
        {form.draftStatus && <DiscardDraftButton onDiscard={form.discardDraft} />}
      </ScrollContent>
      <BottomBar>
        <ActionButton label="Raise RFI" isBusy={form.isSaving} onPress={form.saveRfi} />
      </BottomBar>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  locationHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 40,
    marginTop: -spacing.small,
    marginBottom: -spacing.medium,
  },
});

export default withProject(NewRfiScreen);
