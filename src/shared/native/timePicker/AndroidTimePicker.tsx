import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';

import type {TimePickerProps} from '../../services';
import {formatPickerDate, toPickerDate} from './pickerDate';

/** Opens the system dialog directly: the library's component resets it whenever a callback changes. */
export const AndroidTimePicker = ({
  initialTime,
  onConfirm,
  onCancel,
}: TimePickerProps): null => {
  const handleConfirm = useEffectEvent((date: Date) =>
    onConfirm(formatPickerDate(date)),
  );
  const handleCancel = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: toPickerDate(initialTime),
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleCancel(),
    });
    return () => void DateTimePickerAndroid.dismiss('time');
  }, [initialTime]);

  return null;
};
