import type { ReactNode } from 'react';

import AppText from '../../../components/content/AppText';
import SectionLabel from '../../../components/content/SectionLabel';
import ContentCard from '../../../components/layout/ContentCard';

interface Props {
  formula: string;
  /** The formula with the user's values, which shows how each input was read. */
  calculation: string | undefined;
  notes: string[];
}

export default function FormulaCard({ formula, calculation, notes }: Props): ReactNode {
  return (
    <>
      <SectionLabel title="The math" />
      <ContentCard>
        <AppText>{formula}</AppText>
        {calculation ? (
          <AppText variant="bodyStrong" selectable>
            {calculation}
          </AppText>
        ) : null}
        {notes.map((note) => (
          <AppText key={note} variant="secondary">
            {note}
          </AppText>
        ))}
      </ContentCard>
    </>
  );
}
