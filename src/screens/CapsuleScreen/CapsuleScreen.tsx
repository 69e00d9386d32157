import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {ToyCapsule, type ToyCapsuleState} from '../../entities/capsule';
import {formatWeekday} from '../../entities/daily';
import type {RouteProps} from '../../shared/routes';
import {IconButton, Screen, ScreenHeader, ThemeContext} from '../../shared/ui';
import {CapsuleActions} from './components/CapsuleActions';
import {CapsuleMessage} from './components/CapsuleMessage';
import {useCapsuleOpening, type CapsuleStatus} from './hooks/useCapsuleOpening';
import {capsuleTheme, styles} from './styles';

const PICTURE_HEIGHT_RATIO = 0.23;

const PICTURE_STATES: Record<CapsuleStatus['phase'], ToyCapsuleState> = {
  opening: 'shaking',
  opened: 'open',
  locked: 'locked',
  closed: 'closed',
  failed: 'closed',
};

export const CapsuleScreen: FC<RouteProps<'Capsule'>> = ({navigation}) => {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const status = useCapsuleOpening();
  // The picture keeps one position from `opening` to `opened`.
  const isCentered = status.phase !== 'opening' && status.phase !== 'opened';
  const title =
    status.phase === 'opened'
      ? t('daily.capsule.title', {weekday: formatWeekday(status.capsule.date)})
      : t('daily.capsule.today');

  return (
    <ThemeContext value={capsuleTheme}>
      <Screen
        header={
          <ScreenHeader
            title={title}
            trailing={
              <IconButton
                icon="history"
                label={t('daily.capsule.history.title')}
                onPress={() => navigation.navigate('CapsuleHistory')}
              />
            }
          />
        }>
        <View style={[styles.main, isCentered && styles.centered]}>
          <View style={styles.picture}>
            <ToyCapsule
              size={Math.round(height * PICTURE_HEIGHT_RATIO)}
              state={PICTURE_STATES[status.phase]}
            />
          </View>
          <CapsuleMessage status={status} />
        </View>
        <CapsuleActions status={status} />
      </Screen>
    </ThemeContext>
  );
};
