import type { ReactNode } from 'react';

import EmptyState from './EmptyState';

interface Props {
  query: string;
}

export default function NoMatchState({ query }: Props): ReactNode {
  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title="No matches"
      message={`Nothing matches “${query.trim()}”. Try fewer words.`}
    />
  );
}
