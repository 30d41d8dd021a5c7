import { useEffect, useState } from 'react';

import { useServices } from '../../../context/AppContext';
import type { PermissionName } from '../../../services/permissions';
import { createMutex } from '../../../storage/mutex';

/** A permission is undefined until the user has answered. */
export type PermissionGrants = Partial<Record<PermissionName, boolean>>;

const PERMISSION_NAMES: PermissionName[] = ['camera', 'microphone', 'location'];

/** Asks for each permission once, and checks them again on each return to the app. */
export function useCapturePermissions(): PermissionGrants {
  const { appLifecycle, permissions } = useServices();
  const [grants, setGrants] = useState<PermissionGrants>({});

  useEffect(() => {
    // Dismissing a prompt is itself a return to the app, whose check must wait for the answer.
    const runExclusively = createMutex();
    const requestedNames = new Set<PermissionName>();

    async function updateGrants(): Promise<void> {
      for (const name of PERMISSION_NAMES) {
        const answer = requestedNames.has(name)
          ? permissions.checkPermission(name)
          : permissions.requestPermission(name);
        requestedNames.add(name);
        const isGranted = await answer.catch(() => false);
        setGrants((previousGrants) => ({ ...previousGrants, [name]: isGranted }));
        if (name === 'camera' && !isGranted) {
          return;
        }
      }
    }

    void runExclusively(updateGrants);
    return appLifecycle.subscribe(
      (state) => state === 'active' && void runExclusively(updateGrants),
    );
  }, [appLifecycle, permissions]);

  return grants;
}
