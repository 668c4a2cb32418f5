import AxeBuilder from '@axe-core/playwright';

import { furnish } from './support/furnish';
import { expect, test } from './support/phones';
import { aBadDay, fittersDay, operatorsDay } from './support/tours';

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Runs in the page. Lists small targets, small text and what spills sideways. */
function misfits() {
  const shown = [...document.body.querySelectorAll('*')].filter(element =>
    element.checkVisibility(),
  );
  const name = element =>
    element.getAttribute('aria-label') ?? element.textContent;
  const scrollsSideways = element =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' ||
      scrollsSideways(element.parentElement));
  return shown.flatMap(element => {
    const isTarget = element.matches(
      'button, input, textarea, select, [role=radio], [role=checkbox]',
    );
    const isAnswer =
      /^(Pass|Fail|N\/A)$/.test(name(element)) || element.role === 'checkbox';
    const isText = [...element.childNodes].some(
      node => node.nodeType === Node.TEXT_NODE,
    );
    return [
      isTarget &&
        Math.min(element.offsetWidth, element.offsetHeight) <
          (isAnswer ? 56 : 48) &&
        'small target',
      isText &&
        parseFloat(getComputedStyle(element).fontSize) < 13 &&
        'small text',
      isText &&
        element.getBoundingClientRect().right > window.innerWidth &&
        !scrollsSideways(element) &&
        'off the screen',
    ].flatMap(fault => (fault ? `${fault}: ${name(element)}` : []));
  });
}

const inspector = page => screen =>
  // Tried again, since a dialog that is fading in has no contrast yet.
  expect(async () => {
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .withTags(WCAG)
      .analyze();
    const faults = violations.flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
    );
    expect([...faults, ...(await page.evaluate(misfits))], screen).toEqual([]);
  }).toPass({ timeout: 15_000 });

for (const [colorScheme, width] of [
  ['light', 320],
  ['dark', 390],
]) {
  test.describe(`${colorScheme}, ${width} wide`, () => {
    test.use({ colorScheme, viewport: { width, height: 700 } });
    test.slow();

    for (const tour of [operatorsDay, fittersDay, aBadDay]) {
      test(`every screen of ${tour.name} passes axe and the size checks`, async ({
        phone,
        company,
        page,
      }) => {
        const user = await company.hire([
          tour === fittersDay ? 'fitter' : 'operator',
        ]);
        await furnish(company, user);
        await tour(phone, user, inspector(page), company);
      });
    }
  });
}
