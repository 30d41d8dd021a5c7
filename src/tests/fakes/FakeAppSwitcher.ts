import type { AppSwitcher } from '../../services/appSwitcher';

export class FakeAppSwitcher implements AppSwitcher {
  isContentHidden = false;

  hideContent() {
    this.isContentHidden = true;
    return () => void (this.isContentHidden = false);
  }
}
