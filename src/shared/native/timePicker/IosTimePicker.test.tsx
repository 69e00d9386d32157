import DateTimePicker from '@react-native-community/datetimepicker';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';

import {i18n} from '../../config';
import {lightTheme, ThemeContext} from '../../ui';
import {IosTimePicker} from './IosTimePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

async function renderAndSelect(date: Date) {
  const callbacks = {onConfirm: jest.fn(), onCancel: jest.fn()};
  await render(
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={lightTheme}>
        <IosTimePicker initialTime="09:00" {...callbacks} />
      </ThemeContext>
    </I18nextProvider>,
  );
  await act(() =>
    (DateTimePicker as jest.Mock).mock.lastCall[0].onValueChange({}, date),
  );
  return callbacks;
}

it('confirms the selected time as HH:mm', async () => {
  const {onConfirm} = await renderAndSelect(new Date('2026-01-15T21:05'));

  await fireEvent.press(screen.getByRole('button', {name: 'Set reminder'}));

  expect(onConfirm.mock.calls).toEqual([['21:05']]);
});

it('discards the selected time on Cancel', async () => {
  const {onConfirm, onCancel} = await renderAndSelect(
    new Date('2026-01-15T21:05'),
  );

  await fireEvent.press(screen.getByRole('button', {name: 'Cancel'}));

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
