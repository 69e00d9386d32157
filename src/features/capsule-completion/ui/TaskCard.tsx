import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Capsule} from '../../../shared/api';
import {
  areaTones,
  defineStyles,
  radii,
  spacing,
  Text,
} from '../../../shared/ui';
import {DoneCheckbox} from './DoneCheckbox';

interface TaskCardProps {
  capsule: Capsule;
}

export const TaskCard: FC<TaskCardProps> = ({capsule}) => {
  const {t} = useTranslation();
  const styles = useTaskCardStyles();

  return (
    <View style={styles.card}>
      <Text role="heading" variant="caption" style={styles.caption}>
        {t('daily.capsule.taskCaption')}
      </Text>
      <Text variant="readingSmall" style={styles.task}>
        {capsule.task}
      </Text>
      <DoneCheckbox capsule={capsule} />
    </View>
  );
};

const useTaskCardStyles = defineStyles(({isDark, colors}) => ({
  card: {
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.readerPage,
  },
  caption: {color: isDark ? areaTones.love.light : areaTones.love.dark},
  task: {marginTop: spacing.xxs, marginBottom: spacing.sm},
}));
