import { act, render, screen } from '@testing-library/react-native';

import App from '../../App';
import { createSessionStore } from '../auth/sessionStore';
import { createFakeServices } from './fakes/fakeServices';
import { advanceTime } from './interactions';
import { buildProject } from './records/projects';
import { LEAD } from './records/users';
import { InMemoryServer } from './server/InMemoryServer';

/** The real App on fake device services, talking to an in-memory server. */
export class TestPhone {
  readonly server;
  readonly services;

  constructor({ user = LEAD, projects = [buildProject()] } = {}) {
    this.server = new InMemoryServer(user, projects);
    this.services = createFakeServices(this.server);
  }

  /** Stores a session, as an earlier sign-in would have. */
  async storeSession() {
    await createSessionStore(this.services).getState().signIn();
  }

  async launchApp() {
    render(<App services={this.services} />);
    await advanceTime();
  }

  async restartApp() {
    screen.unmount();
    await this.launchApp();
  }

  async setOnline(isOnline: boolean) {
    this.server.isOffline = !isOnline;
    act(() => this.services.networkMonitor.setOnline(isOnline));
    await advanceTime();
  }
}

export async function launchSignedIn(...options: ConstructorParameters<typeof TestPhone>) {
  const phone = new TestPhone(...options);
  await phone.storeSession();
  await phone.launchApp();
  return phone;
}
