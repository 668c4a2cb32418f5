import { HistoryPage } from './jobs';
import { Screen } from './Screen';

export class PickerPage extends Screen {
  landmark = () => this.heading('Choose a machine');

  machines = () => this.topToBottom(this.row('Last SMU'));

  async choose(fleetNo, Next) {
    await (await this.reveal(this.row(fleetNo))).click();
    return this.as(Next);
  }

  prestartOn = fleetNo => this.choose(fleetNo, PrestartPage);
  defectOn = fleetNo => this.choose(fleetNo, DefectPage);
  historyOf = fleetNo => this.choose(fleetNo, HistoryPage);
}

export class PrestartPage extends Screen {
  landmark = () => this.button('Submit prestart');

  choice = (item, name) => this.card(item).getByRole('radio', { name });

  async answer(item, name) {
    await (await this.reveal(this.choice(item, name))).click();
    return this;
  }

  async pass(...items) {
    for (const item of items) await this.answer(item, 'Pass');
    return this;
  }

  async fail(item, comment) {
    await this.answer(item, 'Fail');
    await this.field('What is wrong?', this.card(item)).fill(comment);
    return this;
  }

  async attempt(smu) {
    await this.field('Start SMU').fill(smu);
    return this.tap('Submit prestart');
  }

  async submit(smu) {
    await this.attempt(smu);
    return this.as(ShiftPage);
  }

  /** Fails the sample checklist's critical item, and confirms it. */
  async standDown() {
    await this.pass('Tyres', 'Hoses');
    await this.fail('Park brake', 'Will not hold on the ramp');
    await this.attempt('5000');
    await this.reply('Submit and stand it down');
    return this.as(LockPage);
  }
}

export class LockPage extends Screen {
  landmark = () => this.button('Understood');
}

export class ShiftPage extends Screen {
  landmark = () => this.heading('Active shift');

  async raiseDefect() {
    await this.tap('Raise defect');
    return this.as(DefectPage);
  }

  async end() {
    await this.tap('End shift');
    return this.as(EndShiftPage);
  }
}

export class EndShiftPage extends Screen {
  landmark = () => this.field('Finish SMU');

  async attempt(smu) {
    await this.field('Finish SMU').fill(smu);
    return this.tap('End shift');
  }

  async finishAt(smu, Next) {
    await this.attempt(smu);
    return this.as(Next);
  }
}

export class DefectPage extends Screen {
  landmark = () => this.field('Description');

  async describe({ description, severity = 'medium', component }) {
    if (description) await this.field('Description').fill(description);
    await this.field('Severity').selectOption(severity);
    if (component)
      await this.field('Component').selectOption({ label: component });
    return this;
  }

  async save(details, Next) {
    await this.describe(details);
    await this.tap('Save defect');
    if (details.severity === 'critical')
      await this.reply('Save and stand it down');
    return this.as(Next);
  }
}
