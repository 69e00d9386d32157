import {useState, type ReactElement} from 'react';

import type {TimePickerProps} from '../../../src/shared/services';
import {ModalDialog} from '../components/ModalDialog';

export const TimePicker = ({
  initialTime,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactElement => {
  const [time, setTime] = useState(initialTime);

  return (
    <ModalDialog label="Time picker" onClose={onCancel}>
      <form action={() => onConfirm(time)}>
        <input
          type="time"
          aria-label="Time"
          required
          value={time}
          onChange={event => setTime(event.target.value)}
        />
        <footer>
          <button type="button" onClick={onCancel}>
            Cancel
          </button>
          <button>OK</button>
        </footer>
      </form>
    </ModalDialog>
  );
};
