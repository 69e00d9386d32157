import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render} from '@testing-library/react-native';

import {AndroidTimePicker} from './AndroidTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const openDialog = DateTimePickerAndroid.open as jest.Mock;

beforeEach(() => jest.clearAllMocks());

it('opens the time dialog at initialTime', async () => {
  await render(
    <AndroidTimePicker
      initialTime="09:05"
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
    />,
  );

  expect(openDialog.mock.lastCall[0]).toMatchObject({
    mode: 'time',
    value: new Date('2026-01-15T09:05'),
  });
});

it('confirms the selected time as HH:mm', async () => {
  const onConfirm = jest.fn();
  await render(
    <AndroidTimePicker
      initialTime="09:00"
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  );

  openDialog.mock.lastCall[0].onValueChange({}, new Date('2026-01-15T21:05'));

  expect(onConfirm).toHaveBeenCalledWith('21:05');
});

it('cancels when the dialog is dismissed', async () => {
  const onCancel = jest.fn();
  await render(
    <AndroidTimePicker
      initialTime="09:00"
      onConfirm={jest.fn()}
      onCancel={onCancel}
    />,
  );

  openDialog.mock.lastCall[0].onDismiss();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

it('does not reopen the dialog when its callbacks change', async () => {
  const {rerender} = await render(
    <AndroidTimePicker
      initialTime="09:00"
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
    />,
  );

  await rerender(
    <AndroidTimePicker
      initialTime="09:00"
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
    />,
  );

  expect(openDialog).toHaveBeenCalledTimes(1);
});
