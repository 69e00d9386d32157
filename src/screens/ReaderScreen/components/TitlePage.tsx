import type {FC} from 'react';
import {View} from 'react-native';

import {
  BookCover,
  COVER_ASPECT_RATIO,
  describeReadingTime,
  type BookSection,
} from '../../../entities/book';
import {SceneImage} from '../../../entities/pill';
import {AiSourceLabel} from '../../../features/content-report';
import {ArchFrame, spacing, Text} from '../../../shared/ui';
import type {PageLayout} from '../lib/pageLayout';
import {useReaderStyles} from '../styles';
import {PageAction} from './PageAction';

interface TitlePageProps {
  section: BookSection;
  layout: PageLayout;
  bookStartedAt: string | undefined;
  isInteractive: boolean;
}

/** A page cannot scroll, so its display text scales less than the body does. */
const MAX_FONT_SCALE = 1.2;

/** A chapter's illustrated title page. The introduction's is the cover. */
export const TitlePage: FC<TitlePageProps> = ({
  section: {chapter, caption, title, body},
  layout,
  bookStartedAt,
  isInteractive,
}) => {
  const styles = useReaderStyles();
  const {columnWidth} = layout.typography;
  const contentHeight =
    layout.size.height - layout.marginTop - layout.marginBottom;
  const archHeight = Math.min(contentHeight * 0.52, columnWidth);
  const archWidth = archHeight * 0.88;

  if (!chapter) {
    return (
      <View style={styles.titlePage}>
        <BookCover
          height={
            Math.min(contentHeight, columnWidth / COVER_ASPECT_RATIO) * 0.94
          }
          startedAt={bookStartedAt}
        />
      </View>
    );
  }
  return (
    <View style={[styles.titlePage, {width: columnWidth}]}>
      <ArchFrame width={archWidth} height={archHeight} style={styles.outerArch}>
        <ArchFrame
          width={archWidth - spacing.md}
          height={archHeight - spacing.md}
          style={styles.innerArch}>
          <SceneImage pillId={chapter.pillId} imageKey={chapter.imageKey} />
        </ArchFrame>
      </ArchFrame>
      <Text
        variant="caption"
        color="primary"
        maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {caption}
      </Text>
      <Text
        role="heading"
        variant="display"
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {title}
      </Text>
      {body !== null && (
        <Text
          variant="readingItalic"
          color="secondaryText"
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {describeReadingTime(body)}
        </Text>
      )}
      {body !== null && chapter.source === 'ai' && (
        <PageAction isInteractive={isInteractive}>
          <AiSourceLabel
            source={chapter.source}
            contentKind="chapter"
            contentId={chapter.id}
          />
        </PageAction>
      )}
    </View>
  );
};
