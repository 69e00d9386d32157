import type {FC} from 'react';

import {DailyBasisNote, FirstPillInvitation} from '../../../entities/daily';
import {TaskCard} from '../../../features/capsule-completion';
import {AiSourceLabel} from '../../../features/content-report';
import type {Capsule} from '../../../shared/api';
import {FadeIn, lightTheme, spacing, ThemeContext} from '../../../shared/ui';
import {styles} from '../styles';
import {ReminderLink} from './ReminderLink';

interface CapsuleTaskProps {
  capsule: Capsule;
}

export const CapsuleTask: FC<CapsuleTaskProps> = ({capsule}) => (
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
    <ReminderLink />
  </FadeIn>
);
