import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { DatePicker } from '@/device/DatePicker.android';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const picker = (props) => <DatePicker title="Due date" value="2027-03-14" {...props} />;

function open(props) {
  jest.clearAllMocks();
  const handlers = { onPick: jest.fn(), onCancel: jest.fn() };
  render(picker({ ...handlers, ...props }));
  return { ...handlers, dialog: DateTimePickerAndroid.open.mock.lastCall[0] };
}

test('opens on the local day, with the earliest day if there is one', () => {
  const { dialog } = open({ earliest: '2027-03-01' });

  expect(dialog.value.toDateString()).toBe('Sun Mar 14 2027');
  expect(dialog.minimumDate.toDateString()).toBe('Mon Mar 01 2027');
  expect(open().dialog.minimumDate).toBeUndefined();
});

test('gives the local day, though it is already tomorrow in UTC', () => {
  const { dialog, onPick } = open();
  dialog.onValueChange({}, new Date(2027, 2, 20, 23, 30));

  expect(onPick).toHaveBeenCalledWith('2027-03-20');
});

test.each(['onDismiss', 'onError'])('%s cancels', (event) => {
  const { dialog, onPick, onCancel } = open();
  dialog[event](new Error('Tried to open a DatePicker dialog while not attached to an Activity'));

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onPick).not.toHaveBeenCalled();
});

test('a new render keeps the dialog, and its handler gets the answer', () => {
  const { dialog } = open();
  const onPick = jest.fn();
  screen.rerender(picker({ onPick, onCancel: jest.fn() }));
  dialog.onValueChange({}, new Date(2027, 2, 20));

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  expect(onPick).toHaveBeenCalledWith('2027-03-20');
});

test('unmounting closes the dialog without a cancel', () => {
  const { dialog, onCancel } = open();
  screen.unmount();
  dialog.onDismiss();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  expect(onCancel).not.toHaveBeenCalled();
});
