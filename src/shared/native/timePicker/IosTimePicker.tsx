import DateTimePicker from '@react-native-community/datetimepicker';
import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {TimePickerProps} from '../../services';
import {BottomSheet, Button} from '../../ui';
import {formatPickerDate, toPickerDate} from './pickerDate';

/** iOS provides only the wheel, so the app supplies the sheet and its buttons. */
export const IosTimePicker: FC<TimePickerProps> = ({
  initialTime,
  onConfirm,
  onCancel,
}) => {
  const {t} = useTranslation();
  const [selectedDate, setSelectedDate] = useState(() =>
    toPickerDate(initialTime),
  );

  return (
    <BottomSheet title={t('native.timePicker.title')} onClose={onCancel}>
      <DateTimePicker
        mode="time"
        display="spinner"
        value={selectedDate}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.wheel}
      />
      <Button
        label={t('native.timePicker.confirm')}
        onPress={() => onConfirm(formatPickerDate(selectedDate))}
      />
      <Button
        appearance="link"
        label={t('native.timePicker.cancel')}
        onPress={onCancel}
      />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  wheel: {alignSelf: 'center'},
});
