import { format } from 'date-fns';

import { DefectPage } from './operator';
import { Screen } from './Screen';

export class JobPage extends Screen {
  landmark = () => this.button('Set progress');

  async sheet(taskTitle, Next = SheetPage) {
    await this.tap('Open service sheet', this.card(taskTitle));
    return this.as(Next);
  }

  async setStatus(name, holdNote) {
    await this.tap('Set progress');
    await this.dialog.getByRole('radio', { name }).click();
    if (holdNote) await this.field('Why is it on hold?').fill(holdNote);
    return this.reply('Save progress');
  }

  async pickMoment(label, moment) {
    await this.page.getByRole('button', { name: `${label}:` }).click();
    await this.field('Date and time').fill(
      format(moment, "yyyy-MM-dd'T'HH:mm"),
    );
    return this.reply('Set');
  }

  async addTime(startAt, endAt) {
    await this.tap('Add time');
    await this.pickMoment('Start', startAt);
    await this.pickMoment('Finish', endAt);
    return this.tap('Save time');
  }

  async history() {
    await this.row('Asset history').click();
    return this.as(HistoryPage);
  }
}

export class SheetPage extends Screen {
  landmark = () => this.button('Complete task');

  box = name => this.page.getByRole('checkbox', { name, exact: true });

  async tick(...items) {
    for (const item of items) await (await this.reveal(this.box(item))).click();
    return this;
  }

  async measure(item, typed) {
    await (await this.reveal(this.field(item))).fill(typed);
    return this;
  }

  async note(item, text) {
    await this.tap('Add note', this.card(item));
    await this.field('Note', this.card(item)).fill(text);
    return this;
  }

  async logDefect(item) {
    await this.tap('Log defect', this.card(item));
    return this.as(DefectPage);
  }

  /** Answers all of the sample service sheet. */
  async fillIn(padThickness = '14') {
    await this.tick('Change oil', 'Inspect belts');
    return this.measure('Pad thickness', padThickness);
  }

  async complete(Next = JobPage) {
    await this.tap('Complete task');
    await this.tap('Confirm and complete');
    return this.as(Next);
  }
}

export class HistoryPage extends Screen {
  landmark = () => this.field('Search history');

  /** The timeline's cards, which unlike the summary's rows give a time of day. */
  entries = () => this.topToBottom(this.row(/\d{4}, \d\d:\d\d/));

  async filter(name) {
    await this.page.getByRole('radio', { name, exact: true }).click();
    return this;
  }

  async open(words) {
    await (await this.reveal(this.row(words))).last().click();
    return this.as(RecordPage);
  }
}

export class RecordPage extends Screen {
  landmark = () => this.text('Read-only');
}
