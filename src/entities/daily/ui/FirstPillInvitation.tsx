import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useRootNavigation} from '../../../shared/routes';
import {Icon, ScalePressable, Text, useTheme} from '../../../shared/ui';
import {useHomeQuery} from '../../home';
import {PillEmblem} from '../../pill';
import {useNoteStyles} from './styles';

const FIRST_PILL_ID = 'love';

/** Renders nothing once any pill has a result. */
export const FirstPillInvitation: FC = () => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useNoteStyles();
  const navigation = useRootNavigation();
  const hasResult = useHomeQuery().data?.pills.some(pill => pill.newestResult);

  if (hasResult) {
    return null;
  }
  return (
    <ScalePressable
      onPress={() => navigation.navigate('PillDetail', {pillId: FIRST_PILL_ID})}
      style={styles.note}>
      <PillEmblem pillId={FIRST_PILL_ID} size={36} />
      <View style={styles.texts}>
        <Text variant="caption" color="onContainer">
          {t('daily.basis.invitationCaption')}
        </Text>
        <Text variant="small" color="onContainer">
          {t('daily.basis.invitation')}
        </Text>
      </View>
      <Icon name="chevron-right" color={colors.onContainer} />
    </ScalePressable>
  );
};
