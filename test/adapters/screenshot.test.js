import { captureScreen } from 'react-native-view-shot';

import { takeScreenshot } from '../../src/adapters/native/screenshot';

jest.mock('react-native-view-shot', () => ({ captureScreen: jest.fn() }));

test.each([
  ['iOS', '/var/tmp/a b.jpg', 'file:///var/tmp/a%20b.jpg'],
  ['Android', 'file:///cache/a.jpg', 'file:///cache/a.jpg'],
  ['a browser', 'data:image/jpeg;base64,AA', 'data:image/jpeg;base64,AA'],
])('a capture on %s becomes a URI', async (_platform, capture, uri) => {
  captureScreen.mockResolvedValue(capture);
  expect(await takeScreenshot()).toBe(uri);
});

test('a failure says that the report can go without', async () => {
  captureScreen.mockRejectedValue(new Error('drawViewHierarchyInRect'));
  await expect(takeScreenshot()).rejects.toThrow('send the report without it');
});
