import {useEffect, type FC} from 'react';
import {AccessibilityInfo} from 'react-native';

import {Text} from './Text';

interface ErrorTextProps {
  message: string;
}

export const ErrorText: FC<ErrorTextProps> = ({message}) => {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Text role="alert" variant="small" color="error">
      {message}
    </Text>
  );
};
