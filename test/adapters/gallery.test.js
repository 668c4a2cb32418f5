import { launchImageLibrary } from 'react-native-image-picker';

import { pickFromGallery } from '../../src/adapters/native/gallery';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

beforeEach(() => {
  launchImageLibrary.mockReset();
});

test('keeps to the limit even if the chooser does not', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///a' }, { uri: 'file:///b' }, { uri: 'file:///c' }],
  });
  expect(await pickFromGallery(2)).toEqual(['file:///a', 'file:///b']);
  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    selectionLimit: 2,
    assetRepresentationMode: 'compatible',
  });
});

test('with no room left, the gallery stays shut', async () => {
  expect(await pickFromGallery(0)).toEqual([]);
  expect(launchImageLibrary).not.toHaveBeenCalled();
});

test('cancelling picks nothing', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  expect(await pickFromGallery(6)).toEqual([]);
});

test.each([
  [{ errorCode: 'permission' }, 'Allow it in the phone’s Settings'],
  [{ errorCode: 'others', errorMessage: 'Activity error' }, 'Try again'],
  [{ assets: [{}] }, 'Try again'],
])('%j is put in plain words', async (response, words) => {
  launchImageLibrary.mockResolvedValue(response);
  await expect(pickFromGallery(6)).rejects.toThrow(words);
});

test('on iOS it answers only once the gallery has left the screen', async () => {
  jest.useFakeTimers();
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///a' }] });
  const picked = jest.fn();
  pickFromGallery(1).then(picked);
  await jest.advanceTimersByTimeAsync(500);
  expect(picked).not.toHaveBeenCalled();
  await jest.runAllTimersAsync();
  expect(picked).toHaveBeenCalledWith(['file:///a']);
  jest.useRealTimers();
});
