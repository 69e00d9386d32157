import type {FC} from 'react';
import {useTranslation} from 'react-i18next';

import {DailyBasisNote, FirstPillInvitation} from '../../../entities/daily';
import {TaskCard} from '../../../features/capsule-completion';
import {AiSourceLabel} from '../../../features/content-report';
import {useUser} from '../../../features/user-settings';
import type {Capsule} from '../../../shared/api';
import {useRootNavigation} from '../../../shared/routes';
import {
  Button,
  FadeIn,
  lightTheme,
  spacing,
  ThemeContext,
} from '../../../shared/ui';
import {styles} from '../styles';

interface CapsuleTaskProps {
  capsule: Capsule;
}

export const CapsuleTask: FC<CapsuleTaskProps> = ({capsule}) => {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const isReminderOff = useUser()?.reminderTime === null;

  return (
    <FadeIn initialOffsetY={spacing.xxl} style={styles.task}>
      {capsule.basis ? (
        <DailyBasisNote basis={capsule.basis} />
      ) : (
        <FirstPillInvitation />
      )}
      <ThemeContext value={lightTheme}>
        <TaskCard capsule={capsule} />
      </ThemeContext>
      <AiSourceLabel
        source={capsule.source}
        contentKind="capsule"
        contentId={capsule.id}
      />
      {isReminderOff && (
        <Button
          label={t('daily.capsule.setReminder')}
          icon="bell-outline"
          appearance="link"
          onPress={() => navigation.navigate('Settings')}
        />
      )}
    </FadeIn>
  );
};
