// axe cannot judge text on a gradient, so those pairs are worked out here.
import { DARK, LIGHT } from '../../src/shared/theme/palettes';

const channels = color =>
  color.startsWith('#')
    ? color.match(/\w\w/g).map(hex => parseInt(hex, 16))
    : color.match(/[\d.]+/g).map(Number);

const luminance = rgb =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, at) => {
    const level = rgb[at] / 255;
    return (
      sum +
      weight *
        (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4)
    );
  }, 0);

function contrast(text, ground, glass = 'rgba(0, 0, 0, 0)') {
  const over = channels(glass);
  const seen = channels(ground).map(
    (level, at) => level + (over[at] - level) * over[3],
  );
  return (luminance(channels(text)) + 0.05) / (luminance(seen) + 0.05);
}

test.each([
  ['light', LIGHT],
  ['dark', DARK],
])(
  'in the %s theme, text reads at both ends of every gradient',
  (_, palette) => {
    for (const ground of [...palette.header, ...palette.alarm]) {
      expect(contrast(palette.onFillSoft, ground)).toBeGreaterThanOrEqual(4.5);
    }
    for (const ground of palette.header) {
      expect(
        contrast(palette.onFillSoft, ground, palette.glass),
      ).toBeGreaterThanOrEqual(4.5);
    }
    for (const ground of palette.button) {
      expect(contrast(palette.onFill, ground)).toBeGreaterThanOrEqual(4.5);
    }
  },
);
