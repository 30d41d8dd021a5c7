import type { PermissionName, Permissions } from '../../src/services/permissions';

const DENIED_PERMISSIONS_KEY = 'preview.deniedPermissions';

async function checkPermission(name: PermissionName): Promise<boolean> {
  return !localStorage.getItem(DENIED_PERMISSIONS_KEY)?.includes(name);
}

/** Grants each permission that localStorage does not list. "Open settings" clears the list. */
export const browserPermissions: Permissions = {
  checkPermission,
  requestPermission: checkPermission,

  async openSettings() {
    localStorage.removeItem(DENIED_PERMISSIONS_KEY);
    // AppState reports this event as a return to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
