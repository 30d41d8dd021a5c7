import { act, render, screen } from '@testing-library/react-native';
import type { AppStateStatus } from 'react-native';

import { createFakeServices } from './fakes/fakeServices';
import { advanceTime, openProjectTab } from './interactions';
import { buildProject } from './records/projects';
import { LEAD } from './records/users';
import { InMemoryServer } from './server/InMemoryServer';
import App from '../../App';
import { createSessionStore } from '../auth/sessionStore';
import type { ProjectData } from '../domain/projectData';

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

  async changeAppState(state: AppStateStatus) {
    act(() => this.services.appLifecycle.changeState(state));
    await advanceTime();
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

export async function launchOnProjectTab(
  tabName: string,
  fields: Partial<ProjectData> = {},
  user = LEAD,
) {
  const phone = await launchSignedIn({ user, projects: [buildProject(fields)] });
  await openProjectTab(tabName);
  return phone;
}
