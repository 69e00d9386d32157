import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {DailyBasis} from '../../../shared/api';
import {AreaTheme, Text} from '../../../shared/ui';
import {PillEmblem} from '../../pill';
import {useNoteStyles} from './styles';

interface DailyBasisNoteProps {
  basis: DailyBasis;
}

const BasisRow: FC<DailyBasisNoteProps> = ({basis}) => {
  const {t} = useTranslation();
  const styles = useNoteStyles();
  const {pillId, trait, choiceLabel} = basis;

  return (
    <View accessible style={styles.note}>
      <PillEmblem pillId={pillId} size={36} />
      <View style={styles.texts}>
        <Text variant="caption" color="onContainer">
          {t('daily.basis.caption', {
            pill: t(`pill.titles.${pillId}`),
            trait: t(`traits.${trait}`),
          })}
        </Text>
        <Text variant="small" color="onContainer">
          {t('result.youChose')} {t('result.quotedChoice', {choiceLabel})}
        </Text>
      </View>
    </View>
  );
};

/** Names the pill, trait and choice that a day's text draws on. */
export const DailyBasisNote: FC<DailyBasisNoteProps> = ({basis}) => (
  <AreaTheme pillId={basis.pillId}>
    <BasisRow basis={basis} />
  </AreaTheme>
);
