import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../context/AppContext';

/** Pauses polling in the background, and refetches the stale queries on return. */
export function useQueryFocus(): void {
  const { appLifecycle } = useServices();
  useEffect(() => {
    focusManager.setFocused(true);
    return appLifecycle.subscribe((state) => focusManager.setFocused(state !== 'background'));
  }, [appLifecycle]);
}
