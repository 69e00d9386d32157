import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {defineStyles, radii, spacing, Text} from '../../../shared/ui';

interface ChoiceQuoteProps {
  choiceLabel: string;
}

export const ChoiceQuote: FC<ChoiceQuoteProps> = ({choiceLabel}) => {
  const {t} = useTranslation();
  const styles = useChoiceQuoteStyles();

  return (
    <View style={styles.quote}>
      <Text variant="small" color="onContainer">
        {t('result.youChose')}{' '}
        <Text variant="smallLabel" color="onContainer">
          {t('result.quotedChoice', {choiceLabel})}
        </Text>
      </Text>
    </View>
  );
};

const useChoiceQuoteStyles = defineStyles(({colors}) => ({
  quote: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
    backgroundColor: colors.container,
  },
}));
