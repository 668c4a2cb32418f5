import { test as base, expect } from '@playwright/test';

import { HomePage, SignInPage } from '../../pages';
import { openCompany } from '../../support/company';

/**
 * Runs in the page. The app takes two quick taps on one spot for a bounce, so
 * this dates each tap a second after the last, which spares the tests the wait.
 */
export function atAPersonsPace() {
  let time = 0;
  window.addEventListener(
    'click',
    event =>
      Object.defineProperty(event, 'timeStamp', {
        value: (time += event.detail > 1 ? 150 : 1000),
      }),
    true,
  );
}

/** One phone: a browser context with storage of its own. */
class Phone {
  constructor(page) {
    this.page = page;
  }

  async launch(Next = SignInPage) {
    await (this.paced ??= this.page.addInitScript(atAPersonsPace));
    await this.page.goto('/');
    return new Next(this.page).shown();
  }

  async signIn(user) {
    return (await this.launch()).signIn(user);
  }

  goOffline() {
    return this.page.context().setOffline(true);
  }

  goOnline() {
    return this.page.context().setOffline(false);
  }

  /** Kills the app and opens it again. */
  async restart(Next = HomePage) {
    // Unlike a reload, this takes the app's files from the cache when offline.
    await this.page.goto('about:blank');
    return this.launch(Next);
  }

  /** Sets the switches of the dev panel. */
  set(change) {
    return this.page.evaluate(switches => {
      const before = JSON.parse(localStorage.getItem('goline-switches'));
      localStorage.setItem(
        'goline-switches',
        JSON.stringify({ ...before, ...switches }),
      );
      window.dispatchEvent(new Event('storage'));
    }, change);
  }

  /** Rewrites a database's rows (null removes one), and lists their keys. */
  async editStorage(databaseName, rewrite = (key, value) => value) {
    const inPage = await this.page.evaluateHandle(`({ rewrite: ${rewrite} })`);
    return this.page.evaluate(
      async ([name, { rewrite: change }]) => {
        const request = indexedDB.open(name);
        await new Promise(resolve => (request.onsuccess = resolve));
        const [store] = request.result.objectStoreNames;
        const transaction = request.result.transaction(store, 'readwrite');
        const keys = [];
        transaction.objectStore(store).openCursor().onsuccess = ({
          target: { result: row },
        }) => {
          if (!row) return;
          const value = change(row.key, row.value);
          if (value === null) row.delete();
          else row.update(value);
          keys.push(row.key);
          row.continue();
        };
        await new Promise(resolve => (transaction.oncomplete = resolve));
        request.result.close();
        return keys;
      },
      [databaseName, inPage],
    );
  }

  /** What an expired sign-in comes to: Firebase no longer has a user. */
  async expireSignIn() {
    await this.editStorage('firebaseLocalStorageDb', () => null);
    return this.restart();
  }

  /** A real JPEG, as a gallery would hand over. */
  async jpeg(width = 3200, height = 2400) {
    const dataUrl = await this.page.evaluate(
      size => {
        const canvas = Object.assign(document.createElement('canvas'), size);
        const pen = canvas.getContext('2d');
        pen.fillStyle = 'goldenrod';
        pen.fillRect(0, 0, size.width / 2, size.height);
        return canvas.toDataURL('image/jpeg');
      },
      { width, height },
    );
    return {
      name: 'fault.jpg',
      mimeType: 'image/jpeg',
      buffer: Buffer.from(dataUrl.split(',')[1], 'base64'),
    };
  }
}

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern.
  company: async ({}, use) => use(await openCompany()),
  operator: async ({ company }, use) => use(await company.hire(['operator'])),
  fitter: async ({ company }, use) => use(await company.hire(['fitter'])),

  /** A crashed screen or an uncaught error fails the test. */
  async phone({ page }, use) {
    const phone = Object.assign(new Phone(page), { errors: [] });
    page.on('pageerror', error => phone.errors.push(error.message));
    await use(phone);
    expect(await page.getByText('Something went wrong').count()).toBe(0);
    expect(phone.errors).toEqual([]);
  },

  async otherPhone({ browser }, use) {
    const context = await browser.newContext();
    await use(new Phone(await context.newPage()));
    await context.close();
  },
});

export { expect };
