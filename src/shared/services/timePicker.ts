/** The picker is open while it is mounted. Times are "HH:mm". */
export interface TimePickerProps {
  initialTime: string;
  onConfirm: (time: string) => void;
  onCancel: () => void;
}
