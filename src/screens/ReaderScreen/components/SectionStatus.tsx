import type {FC} from 'react';
import {useTranslation} from 'react-i18next';

import type {BookSection} from '../../../entities/book';
import {ChapterProgress} from '../../../features/chapter-generation';
import {useRootNavigation} from '../../../shared/routes';
import {Button, StateMessage} from '../../../shared/ui';
import {PageAction} from './PageAction';

interface SectionStatusProps {
  section: BookSection;
  isInteractive: boolean;
}

/** Stands in for a body that is locked or not yet written. */
export const SectionStatus: FC<SectionStatusProps> = ({
  section,
  isInteractive,
}) => {
  const {t} = useTranslation();
  const navigation = useRootNavigation();

  if (section.status !== 'locked' || !section.chapter) {
    return isInteractive ? <ChapterProgress section={section} /> : null;
  }
  const {pillId} = section.chapter;
  const pill = t(`pill.titles.${pillId}`);
  return (
    <StateMessage
      illustration="locked"
      title={t('book.reader.lockedTitle')}
      message={t('book.reader.lockedMessage', {pill})}>
      <PageAction isInteractive={isInteractive}>
        <Button
          label={t('book.reader.unlockChapter', {pill})}
          icon="lock-outline"
          onPress={() =>
            navigation.navigate('Paywall', {
              offer: {kind: 'chapter', pillId},
            })
          }
        />
      </PageAction>
    </StateMessage>
  );
};
