import { expect } from '@playwright/test';

/** What every page object can do. Actions return the page that they lead to. */
export class Screen {
  constructor(page) {
    this.page = page;
  }

  /** Resolves with this page once it is showing. */
  async shown() {
    await expect(this.landmark()).toBeVisible();
    return this;
  }

  as(Next) {
    return new Next(this.page).shown();
  }

  heading(name) {
    return this.page.getByRole('heading', { name, exact: true }).first();
  }

  /** Screens behind the top one stay in the page, hidden. */
  text(words) {
    return this.page.getByText(words).filter({ visible: true }).first();
  }

  button(name, within = this.page) {
    return within.getByRole('button', { name, exact: true });
  }

  /** A tappable card or row that has these words on it. */
  row(words) {
    return this.page.getByRole('button').filter({ hasText: words });
  }

  card(name) {
    return this.page.getByRole('group', { name, exact: true });
  }

  field(name, within = this.page) {
    return within
      .getByLabel(name, { exact: true })
      .and(
        this.page.locator('input:visible, textarea:visible, select:visible'),
      );
  }

  get dialog() {
    return this.page.getByRole('dialog').last();
  }

  async tap(name, within) {
    await this.button(name, within).click();
    return this;
  }

  /** Taps a button in the open dialog. */
  reply(name) {
    return this.tap(name, this.dialog);
  }

  async back(Next) {
    await this.button('Back').last().click();
    return this.as(Next);
  }

  /** Scrolls a long list down until it has drawn what is wanted. */
  async reveal(locator) {
    const { width, height } = this.page.viewportSize();
    await this.page.mouse.move(width / 2, height / 2);
    await expect(async () => {
      if (!(await locator.count()))
        await this.page.mouse.wheel(0, height * 0.8);
      expect(await locator.count()).toBeGreaterThan(0);
    }).toPass({ intervals: [60], timeout: 20_000 });
    await locator.first().scrollIntoViewIfNeeded();
    return locator;
  }

  /** A list reuses its rows, so only their places on screen give their order. */
  topToBottom(locator) {
    return locator.evaluateAll(elements =>
      elements
        .sort(
          (a, b) =>
            a.getBoundingClientRect().top - b.getBoundingClientRect().top,
        )
        .map(element => element.innerText.replace(/[\p{Co}\s]+/gu, ' ').trim()),
    );
  }

  async pickPhotos(files, within) {
    await this.tap('Add photo', within);
    const chooser = this.page.waitForEvent('filechooser');
    await this.reply('Choose from gallery');
    await (await chooser).setFiles(files);
    return this;
  }

  async takePhoto(within) {
    await this.tap('Add photo', within);
    await this.reply('Use camera');
    await this.reply('Take photo');
    await expect(this.dialog).toBeHidden();
    return this;
  }
}
