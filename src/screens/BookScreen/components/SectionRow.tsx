import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  describeReadingTime,
  SectionEmblem,
  type BookSection,
} from '../../../entities/book';
import {useAccess} from '../../../entities/entitlement';
import {useChapterRewrite} from '../../../features/chapter-generation';
import type {ReadingState} from '../../../shared/api';
import {
  Icon,
  ScalePressable,
  Text,
  useIsTextLarge,
  useTheme,
} from '../../../shared/ui';
import {useBookStyles} from '../styles';
import {RewriteSheet} from './RewriteSheet';

interface SectionRowProps {
  section: BookSection;
  /** Null unless this section was the last one read. */
  readingState: ReadingState | null;
  onOpen: () => void;
}

export const SectionRow: FC<SectionRowProps> = ({
  section,
  readingState,
  onOpen,
}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isTextLarge = useIsTextLarge();
  const styles = useBookStyles();
  const {hasBook, unlockedPillIds} = useAccess();
  const rewritePhase = useChapterRewrite(section).phase;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {chapter, caption, title, status, body} = section;

  function describeLock(): string {
    if (!chapter || unlockedPillIds.includes(chapter.pillId)) {
      return t('book.status.bookLocked');
    }
    return t(hasBook ? 'book.status.pillLocked' : 'book.status.bothLocked', {
      pill: t(`pill.titles.${chapter.pillId}`),
    });
  }

  function describeStatus(): string {
    if (status === 'locked') {
      return describeLock();
    }
    if (body === null) {
      return t(
        status === 'failed' ? 'book.status.failed' : 'book.status.pending',
      );
    }
    if (rewritePhase) {
      return t(`book.rewrite.phases.${rewritePhase}`);
    }
    return readingState && readingState.page > 0
      ? t('book.status.page', {
          page: readingState.page,
          pageCount: readingState.pageCount,
        })
      : describeReadingTime(body);
  }

  const handleRead = (): void => {
    setIsSheetOpen(false);
    onOpen();
  };

  const description = describeStatus();
  return (
    <>
      <ScalePressable
        aria-label={`${caption}, ${title}, ${description}`}
        onPress={rewritePhase ? () => setIsSheetOpen(true) : onOpen}
        style={styles.row}>
        {!isTextLarge && (
          <View style={styles.rowEmblem}>
            <SectionEmblem section={section} size={38} />
          </View>
        )}
        <View style={styles.rowTexts}>
          <Text variant="caption" color="primary">
            {caption}
          </Text>
          <Text variant="subtitle">{title}</Text>
          <Text
            variant={rewritePhase ? 'smallLabel' : 'small'}
            color={rewritePhase ? 'primary' : 'secondaryText'}>
            {description}
          </Text>
        </View>
        <Icon
          name={status === 'locked' ? 'lock-outline' : 'chevron-right'}
          size={22}
          color={colors.secondaryText}
        />
      </ScalePressable>
      {isSheetOpen && body !== null && (
        <RewriteSheet
          section={section}
          onRead={handleRead}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};
