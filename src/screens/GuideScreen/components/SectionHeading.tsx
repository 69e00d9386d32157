import type {FC} from 'react';
import {View} from 'react-native';

import {Icon, Text, useTheme, type IconName} from '../../../shared/ui';
import {useGuideStyles} from '../styles';

interface SectionHeadingProps {
  icon: IconName;
  title: string;
}

export const SectionHeading: FC<SectionHeadingProps> = ({icon, title}) => {
  const {colors} = useTheme();
  const styles = useGuideStyles();

  return (
    <View style={styles.sectionHeading}>
      <Icon name={icon} size={22} color={colors.highlight} />
      <Text role="heading" variant="title" style={styles.sectionTitle}>
        {title}
      </Text>
    </View>
  );
};
