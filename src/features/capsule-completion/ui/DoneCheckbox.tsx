import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSharedValue, withTiming} from 'react-native-reanimated';

import type {Capsule, CapsuleUpdate} from '../../../shared/api';
import {useServices} from '../../../shared/services';
import {
  defineStyles,
  durationsMs,
  Icon,
  palette,
  radii,
  ScalePressable,
  sizes,
  spacing,
  Text,
  useTheme,
} from '../../../shared/ui';
import {useEnqueueWrite} from '../../offline-queue';
import {useIsCapsuleDone} from '../hooks/useIsCapsuleDone';
import {Burst} from './Burst';

interface DoneCheckboxProps {
  capsule: Capsule;
}

export const DoneCheckbox: FC<DoneCheckboxProps> = ({capsule}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useDoneCheckboxStyles();
  const {haptics} = useServices();
  const enqueueWrite = useEnqueueWrite();
  const isDone = useIsCapsuleDone(capsule.id);
  const burstProgress = useSharedValue(1);
  const color = isDone ? palette.ink : colors.text;

  const handlePress = (): void => {
    const body: CapsuleUpdate = {done: !isDone};
    enqueueWrite({kind: 'capsuleDone', resourceId: capsule.id, body});
    if (body.done) {
      haptics.playFeedback('success');
      burstProgress.set(0);
      burstProgress.set(withTiming(1, {duration: durationsMs.long}));
    }
  };

  return (
    <ScalePressable
      role="checkbox"
      aria-label={t('daily.capsule.done')}
      aria-checked={isDone}
      onPress={handlePress}
      style={[styles.checkbox, isDone && styles.checked]}>
      <View>
        <Burst progress={burstProgress} />
        <Icon
          name={isDone ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={color}
        />
      </View>
      <Text variant="label" style={{color}}>
        {t('daily.capsule.done')}
      </Text>
    </ScalePressable>
  );
};

const useDoneCheckboxStyles = defineStyles(({colors}) => ({
  checkbox: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.text,
  },
  checked: {borderColor: palette.accent, backgroundColor: palette.accent},
}));
