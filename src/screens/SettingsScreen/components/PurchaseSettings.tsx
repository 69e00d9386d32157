import type {FC} from 'react';

export const PurchaseSettings: FC = () => null;
