import type {FC} from 'react';

export const ReminderSettings: FC = () => null;
