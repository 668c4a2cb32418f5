import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { AppState, Linking } from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  useCameraDevice,
  useObjectOutput,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import { camera } from '../../src/adapters/native/camera/camera';
import { Scanner as IosScanner } from '../../src/adapters/native/camera/Scanner.ios.tsx';
import { Scanner as AndroidScanner } from '../../src/adapters/native/camera/Scanner.tsx';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  CommonResolutions: {},
  getDefaultCameraDevice: jest.fn(),
  useCameraDevice: jest.fn(),
  isScannedCode: object => 'value' in object,
  useObjectOutput: jest.fn(),
  usePhotoOutput: jest.fn(),
  VisionCamera: { requestCameraPermission: jest.fn() },
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const { Viewfinder } = camera;
const capturePhotoToFile = jest.fn();
const onError = jest.fn();
const preview = () => Camera.mock.lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  VisionCamera.cameraPermissionStatus = 'not-determined';
  getDefaultCameraDevice.mockResolvedValue({});
  useCameraDevice.mockReturnValue({ hasTorch: true });
  usePhotoOutput.mockReturnValue({ capturePhotoToFile });
});

describe('access', () => {
  test.each([
    [true, 'granted'],
    [false, 'denied'],
  ])(
    'the answer %s is %s, whatever the status says',
    async (answer, access) => {
      VisionCamera.requestCameraPermission.mockResolvedValue(answer);
      expect(await camera.requestAccess()).toBe(access);
    },
  );

  test('is not asked for twice', async () => {
    VisionCamera.cameraPermissionStatus = 'authorized';
    expect(await camera.requestAccess()).toBe('granted');
    expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
  });

  test('is unavailable with no camera, or a broken one', async () => {
    getDefaultCameraDevice.mockResolvedValueOnce(undefined);
    expect(await camera.requestAccess()).toBe('unavailable');
    getDefaultCameraDevice.mockRejectedValueOnce(new Error('CameraX'));
    expect(await camera.requestAccess()).toBe('unavailable');
  });

  test('says where to go if Settings will not open', async () => {
    Linking.openSettings.mockRejectedValueOnce(new Error('No activity'));
    await expect(camera.openSettings()).rejects.toThrow('Find Goline');
  });
});

describe('the viewfinder', () => {
  function open({ torch = false } = {}) {
    const shutter = createRef();
    render(<Viewfinder ref={shutter} torch={torch} onError={onError} />);
    return shutter.current;
  }

  test('captures a JPEG and gives its URI', async () => {
    capturePhotoToFile.mockResolvedValue({ filePath: '/cache/a.jpg' });
    expect(await open().capture()).toBe('file:///cache/a.jpg');
    expect(usePhotoOutput.mock.lastCall[0].containerFormat).toBe('jpeg');
    expect(preview().outputs).toEqual([{ capturePhotoToFile }]);
  });

  test('puts failures in plain words', async () => {
    capturePhotoToFile.mockRejectedValue(new Error('AVFoundation -11800'));
    await expect(open().capture()).rejects.toThrow('could not be taken');
    preview().onError(new Error('ERROR_CAMERA_IN_USE'));
    expect(onError.mock.lastCall[0].message).toMatch('camera stopped working');
  });

  test('waits for the camera device to load', () => {
    useCameraDevice.mockReturnValue(undefined);
    open();
    expect(Camera).not.toHaveBeenCalled();
  });

  test.each([
    [true, 'on'],
    [false, undefined],
  ])(
    'with hasTorch %s, the torch is %s once the camera runs',
    (hasTorch, mode) => {
      useCameraDevice.mockReturnValue({ hasTorch });
      open({ torch: true });
      expect(preview().torchMode).toBeUndefined();
      act(() => preview().onStarted());
      expect(preview().torchMode).toBe(mode);
    },
  );

  test('lets go of the camera in the background', () => {
    open();
    expect(preview().isActive).toBe(true);
    AppState.currentState = 'background';
    act(() => AppState.addEventListener.mock.lastCall[1]('background'));
    expect(preview().isActive).toBe(false);
  });
});

test('the scanner on iOS passes on only codes that hold text', () => {
  const onCode = jest.fn();
  render(<IosScanner torch={false} onCode={onCode} onError={onError} />);
  const [{ onObjectsScanned }] = useObjectOutput.mock.lastCall;
  onObjectsScanned([]);
  onObjectsScanned([{}, { value: undefined }, { value: 'DT-012' }]);
  expect(onCode.mock.calls).toEqual([['DT-012']]);
});

describe('the scanner on Android', () => {
  const onCode = jest.fn();

  function open() {
    render(<AndroidScanner torch={false} onCode={onCode} onError={onError} />);
    return useBarcodeScannerOutput.mock.lastCall[0];
  }

  test('passes on only codes that hold text', () => {
    const { onBarcodeScanned } = open();
    onBarcodeScanned([]);
    onBarcodeScanned([{}, { rawValue: 'DT-012' }]);
    expect(onCode.mock.calls).toEqual([['DT-012']]);
  });

  test('points to typing when it fails', () => {
    open().onError(new Error('MlKitException'));
    expect(onError.mock.lastCall[0].message).toMatch('Type the fleet number');
  });
});
