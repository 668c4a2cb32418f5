import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { MomentDialogs } from '../../src/adapters/native/momentPicker/MomentDialogs';
import { MomentSheet } from '../../src/adapters/native/momentPicker/MomentSheet';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const march = (...dayAndTime) => new Date(2026, 2, ...dayAndTime);
const onPick = jest.fn();
const onCancel = jest.fn();
const props = {
  title: 'Started',
  value: +march(10, 8, 0),
  latest: +march(10, 12, 0),
  dark: false,
  onPick,
  onCancel,
};

beforeEach(() => {
  jest.clearAllMocks();
});

describe('on Android', () => {
  const dialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test('asks for the date, then for the time on that date', () => {
    render(<MomentDialogs {...props} />);
    expect(dialog()).toMatchObject({
      mode: 'date',
      value: march(10, 8, 0),
      maximumDate: march(10, 12, 0),
    });
    dialog().onValueChange({}, march(9, 8, 0));
    expect(dialog()).toMatchObject({ mode: 'time', value: march(9, 8, 0) });
    dialog().onValueChange({}, march(9, 22, 30));
    expect(onPick.mock.calls).toEqual([[+march(9, 22, 30)]]);
    expect(onCancel).not.toHaveBeenCalled();
  });

  test.each([
    ['onDismiss', 'date'],
    ['onDismiss', 'time'],
    ['onError', 'date'],
    ['onError', 'time'],
  ])('%s at the %s cancels', (exit, step) => {
    render(<MomentDialogs {...props} />);
    if (step === 'time') {
      dialog().onValueChange({}, march(9));
    }
    dialog()[exit]();
    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onPick).not.toHaveBeenCalled();
  });

  test('a new render leaves the dialog alone, and its callback is the one called', () => {
    const newer = jest.fn();
    render(<MomentDialogs {...props} />);
    screen.rerender(
      <MomentDialogs
        {...props}
        latest={props.latest + 1000}
        onCancel={newer}
      />,
    );
    dialog().onDismiss();
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(newer).toHaveBeenCalledTimes(1);
  });

  test('leaving the screen closes the dialog without a callback', () => {
    render(<MomentDialogs {...props} />).unmount();
    dialog().onDismiss();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
    expect(onCancel).not.toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  const press = name => fireEvent.press(screen.getByRole('button', { name }));

  beforeEach(() => {
    render(
      <SafeAreaInsetsContext value={{ bottom: 34 }}>
        <MomentSheet {...props} />
      </SafeAreaInsetsContext>,
    );
    act(() =>
      DateTimePicker.mock.lastCall[0].onValueChange({}, march(9, 22, 30, 41)),
    );
  });

  test('Done picks the whole minute on the wheels, once', () => {
    press('Done');
    press('Done');
    expect(onPick.mock.calls).toEqual([[+march(9, 22, 30)]]);
  });

  test('Cancel picks nothing', () => {
    press('Cancel');
    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onPick).not.toHaveBeenCalled();
  });
});
