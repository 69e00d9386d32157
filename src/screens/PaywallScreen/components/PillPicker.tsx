import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {PillEmblem} from '../../../entities/pill';
import type {PillId} from '../../../shared/api';
import {
  ScalePressable,
  Text,
  useIsCompactWindow,
  useIsTextLarge,
} from '../../../shared/ui';
import {usePaywallStyles} from '../styles';

interface PillPickerProps {
  pillIds: PillId[];
  selectedPillId: PillId;
  isDisabled: boolean;
  onSelect: (pillId: PillId) => void;
  onLayout: () => void;
}

export const PillPicker: FC<PillPickerProps> = ({
  pillIds,
  selectedPillId,
  isDisabled,
  onSelect,
  onLayout,
}) => {
  const {t} = useTranslation();
  const styles = usePaywallStyles();
  const isCompact = useIsCompactWindow();
  const isTextLarge = useIsTextLarge();

  return (
    <View
      role="radiogroup"
      aria-label={t('paywall.pill.choose')}
      onLayout={onLayout}
      style={styles.pillPicker}>
      {pillIds.map(pillId => (
        <ScalePressable
          key={pillId}
          role="radio"
          aria-checked={pillId === selectedPillId}
          disabled={isDisabled}
          onPress={() => onSelect(pillId)}
          style={[
            styles.pillChoice,
            isTextLarge && styles.widePillChoice,
            pillId === selectedPillId && styles.selectedPillChoice,
          ]}>
          <PillEmblem pillId={pillId} size={32} />
          <Text variant="small" style={isCompact && styles.compactPillLabel}>
            {t(`pill.titles.${pillId}`)}
          </Text>
        </ScalePressable>
      ))}
    </View>
  );
};
