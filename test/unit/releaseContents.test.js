import { checkReleaseContents } from '../../dev/scripts/bundle/releaseContents';

const ROOT = '/home/dev/goline';
const check = (...files) =>
  checkReleaseContents(
    ROOT,
    files.map(file => `${ROOT}/${file}`),
  );

test('a release may hold the app and its libraries, whatever their folders are called', () => {
  expect(() =>
    check('index.js', 'device.ts', 'node_modules/some-library/dev/a.js'),
  ).not.toThrow();
});

test.each(['dev/phone/localPhotoStore.ts', 'dev/logins.json', 'test/a.js'])(
  'a release that holds %s fails, naming it',
  file => {
    expect(() => check('index.js', file)).toThrow(file);
  },
);

test('a list without the entry proves nothing, and fails', () => {
  expect(() => check()).toThrow('does not list index.js');
});
