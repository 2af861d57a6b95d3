import { fireEvent, render, screen } from '@testing-library/react-native';
import { DatePicker } from '@/device/DatePicker.ios';

jest.mock('@/theme', () => ({
  useTheme: () => ({ scheme: 'dark', colors: { accent: 'violet' } }),
}));
jest.mock('@/components', () => {
  const { Button, View } = require('react-native');
  return {
    Button: ({ label, onPress }) => <Button title={label} onPress={onPress} />,
    Dialog: ({ title, onClose, actions, children }) => (
      <View aria-label={title} onClose={onClose}>
        {children}
        {actions}
      </View>
    ),
  };
});

const calendar = () => screen.UNSAFE_getByType('RNDateTimePicker');
const dayOf = (timestamp) => new Date(timestamp).toDateString();
const tap = (date) => fireEvent(calendar(), 'change', { nativeEvent: { timestamp: +date } });
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

function open(props) {
  const handlers = { onPick: jest.fn(), onCancel: jest.fn() };
  render(<DatePicker title="Due date" value="2027-03-14" {...handlers} {...props} />);
  return handlers;
}

test("opens on the local day, in the app's colors", () => {
  open({ earliest: '2027-03-01' });
  const { date, minimumDate, ...look } = calendar().props;

  expect([date, minimumDate].map(dayOf)).toEqual(['Sun Mar 14 2027', 'Mon Mar 01 2027']);
  expect(look).toMatchObject({ themeVariant: 'dark', accentColor: 'violet' });
});

test('gives the tapped local day only once it is confirmed', () => {
  const { onPick } = open();
  tap(new Date(2027, 2, 20, 23, 30));
  expect(onPick).not.toHaveBeenCalled();

  press('Set date');
  expect(onPick).toHaveBeenCalledWith('2027-03-20');
});

test('never gives a day before the earliest', () => {
  const { onPick } = open({ earliest: '2027-03-15' });
  press('Set date');

  expect(onPick).toHaveBeenCalledWith('2027-03-15');
});

test('Cancel and closing the dialog both drop the tapped day', () => {
  const { onPick, onCancel } = open();
  tap(new Date(2027, 2, 20));
  press('Cancel');
  fireEvent(screen.getByLabelText('Due date'), 'close');

  expect(onCancel).toHaveBeenCalledTimes(2);
  expect(onPick).not.toHaveBeenCalled();
});
