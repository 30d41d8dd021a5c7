import type { PermissionName, Permissions } from '../../services/permissions';

export class FakePermissions implements Permissions {
  readonly deniedNames = new Set<PermissionName>();

  checkPermission = async (name: PermissionName) => !this.deniedNames.has(name);
  requestPermission = this.checkPermission;
  openSettings = jest.fn(async () => undefined);
}
