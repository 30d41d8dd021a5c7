import { type RefObject, useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { useCurrentUser } from '../../../context/AppContext';
import type { ProjectData } from '../../../domain/projectData';
import { listThreadEntries } from '../../../domain/rfis/rfiThread';

interface ScrollBindings {
  ref: RefObject<KeyboardAwareScrollViewRef | null>;
  onContentSizeChange: () => void;
}

/** Scrolls to a response or email that the user adds. A teammate's entry never moves the screen. */
export function useScrollToOwnEntry(project: ProjectData, rfiId: string): ScrollBindings {
  const user = useCurrentUser();
  const entryCount = listThreadEntries(project, rfiId).filter(
    ({ userId }) => userId === user.id,
  ).length;
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const previousEntryCount = useRef(entryCount);
  return {
    ref: scrollView,
    onContentSizeChange() {
      if (entryCount > previousEntryCount.current) {
        scrollView.current?.scrollToEnd({ animated: false });
      }
      previousEntryCount.current = entryCount;
    },
  };
}
