import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useCurrentTime} from '../../../shared/lib/useCurrentTime';
import {useRootNavigation} from '../../../shared/routes';
import {IconButton, MAX_BAR_FONT_SCALE, Text} from '../../../shared/ui';
import {useHomeStyles} from '../styles';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 5 || hour >= 17) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}

export const GreetingBar: FC = () => {
  const {t} = useTranslation();
  const styles = useHomeStyles();
  const navigation = useRootNavigation();
  const currentTime = useCurrentTime();

  return (
    <View style={styles.greetingBar}>
      <View style={styles.greetingTexts}>
        <Text
          variant="small"
          color="secondaryText"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {currentTime.format('dddd D MMMM')}
        </Text>
        <Text
          role="heading"
          variant="display"
          numberOfLines={1}
          adjustsFontSizeToFit>
          {t(`home.greetings.${getDayPeriod(currentTime.hour())}`)}
        </Text>
      </View>
      <IconButton
        icon="cog-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
};
