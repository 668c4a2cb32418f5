import { expect } from '@playwright/test';

import { JobPage } from './jobs';
import { PickerPage, ShiftPage } from './operator';
import { Screen } from './Screen';

export class SignInPage extends Screen {
  landmark = () => this.field('Company code');

  async attempt({ companyId, email, password }) {
    await this.field('Company code').fill(companyId);
    await this.field('E-mail').fill(email);
    await this.field('Password').fill(password);
    return this.tap('Sign in');
  }

  async signIn(user) {
    await this.attempt(user);
    return this.as(HomePage);
  }
}

export class HomePage extends Screen {
  landmark = () => this.button('Settings');

  get syncBanner() {
    return this.row(/Last sync|Not synced yet/);
  }

  async synced() {
    await expect(this.syncBanner).toContainText('Nothing pending', {
      timeout: 60_000,
    });
    return this;
  }

  async startShift() {
    await this.tap('Start shift');
    return this.as(PickerPage);
  }

  async prestartOn(fleetNo) {
    return (await this.startShift()).prestartOn(fleetNo);
  }

  /** A clean prestart on the sample checklist. */
  async shiftOn(fleetNo, smu = '5000') {
    const prestart = await this.prestartOn(fleetNo);
    await prestart.pass('Tyres', 'Hoses', 'Park brake');
    return prestart.submit(smu);
  }

  async open(words, Next) {
    await this.row(words).first().click();
    return this.as(Next);
  }

  activeShift = () => this.open('Active shift', ShiftPage);
  job = words => this.open(words, JobPage);
  queue = () => this.open(/Last sync|Not synced yet/, QueuePage);
  defectOn = async fleetNo =>
    (await this.open('Raise defect', PickerPage)).defectOn(fleetNo);
  historyOf = async fleetNo =>
    (await this.open('Asset history', PickerPage)).historyOf(fleetNo);

  async settings() {
    await this.tap('Settings');
    return this.as(SettingsPage);
  }
}

export class QueuePage extends Screen {
  landmark = () => this.heading('Sync queue');

  items = () => this.topToBottom(this.page.getByRole('group'));
}

export class SettingsPage extends Screen {
  landmark = () => this.heading('Settings');

  async reportIssue() {
    await this.row('Report issue').click();
    return this.as(ReportIssuePage);
  }

  async signOut(answer = 'Sign out') {
    await this.tap('Sign out');
    await this.reply(answer);
    return this.as(SignInPage);
  }
}

class ReportIssuePage extends Screen {
  landmark = () => this.field('What went wrong?');
}
