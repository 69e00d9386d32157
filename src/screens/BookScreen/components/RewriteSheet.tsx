import type {FC} from 'react';
import {useTranslation} from 'react-i18next';

import type {BookSection} from '../../../entities/book';
import {
  ChapterProgress,
  useChapterRewrite,
} from '../../../features/chapter-generation';
import {BottomSheet, Button} from '../../../shared/ui';

interface RewriteSheetProps {
  section: BookSection;
  onRead: () => void;
  onClose: () => void;
}

/** Asks before a rewrite, then follows it until the new text is stored. */
export const RewriteSheet: FC<RewriteSheetProps> = ({
  section,
  onRead,
  onClose,
}) => {
  const {t} = useTranslation();
  const {phase, confirmRewrite} = useChapterRewrite(section);
  const {title, caption} = section;

  function getTexts(): {title: string; message?: string} {
    switch (phase) {
      case 'offered':
        return {
          title: t('book.rewrite.title'),
          message: t('book.rewrite.message', {title}),
        };
      case null:
        return {
          title: t('book.rewrite.doneTitle'),
          message: t('book.rewrite.doneMessage', {title}),
        };
      default:
        return {title: caption};
    }
  }

  return (
    <BottomSheet {...getTexts()} onClose={onClose}>
      {phase === 'offered' && (
        <Button
          label={t('book.rewrite.confirm')}
          icon="feather"
          onPress={confirmRewrite}
        />
      )}
      {phase !== 'offered' && phase !== null && (
        <ChapterProgress section={section} />
      )}
      {phase === null ? (
        <Button label={t('book.rewrite.read')} onPress={onRead} />
      ) : (
        <Button
          label={t('book.rewrite.decline')}
          appearance="link"
          onPress={onRead}
        />
      )}
    </BottomSheet>
  );
};
