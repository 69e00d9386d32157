import {useMemo, useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import {useBookSections, type LoadedBook} from '../../../entities/book';
import {
  ListenControl,
  useAudioPrefetch,
} from '../../../features/audio-playback';
import {
  IconButton,
  ScreenHeader,
  spacing,
  useStatusBarStyle,
  useTheme,
} from '../../../shared/ui';
import {useBookLocation} from '../hooks/useBookLocation';
import {useNarration} from '../hooks/useNarration';
import type {BookPage} from '../lib/bookPages';
import {useReaderStyles} from '../styles';
import {PaginatedBook} from './PaginatedBook';

interface ReaderProps {
  book: LoadedBook;
  initialSectionId: string;
  shouldListen: boolean;
  fontSize: number;
  onOpenAppearance: () => void;
}

export const Reader: FC<ReaderProps> = ({
  book,
  initialSectionId,
  shouldListen,
  fontSize,
  onOpenAppearance,
}) => {
  const {t} = useTranslation();
  const {isDark} = useTheme();
  const styles = useReaderStyles();
  const insets = useSafeAreaInsets();
  const {width, height} = useSafeAreaFrame();
  const sections = useBookSections(book);
  const {location, showPage, savePosition, getSavedSectionId} = useBookLocation(
    book,
    initialSectionId,
  );
  const {narratedSection, nextSection, startNarration, stopNarration} =
    useNarration(sections, shouldListen ? initialSectionId : undefined);
  const [playerHeight, setPlayerHeight] = useState(0);
  const pageHeight = narratedSection ? height - playerHeight : height;
  const pageSize = useMemo(
    () => ({width, height: pageHeight}),
    [width, pageHeight],
  );

  useStatusBarStyle(isDark ? 'light' : 'dark');
  // In the background, iOS suspends the app soon after a track ends.
  useAudioPrefetch(nextSection?.audioUrl);

  const handleTurnStart = (page: BookPage): void => {
    const {content, section} = page;
    savePosition(page);
    AccessibilityInfo.announceForAccessibility(
      content.kind === 'text' ? content.spokenText : section.title,
    );
  };

  const handleNarrationEnd = (): void => {
    if (!nextSection) {
      return stopNarration();
    }
    startNarration(nextSection.id);
    if (getSavedSectionId() === narratedSection?.id) {
      const titlePage = {
        section: nextSection,
        position: 0,
        pageNumber: 0,
        pageCount: 0,
      };
      savePosition(titlePage);
      showPage(titlePage);
    }
  };

  return (
    <View style={styles.reader}>
      <View style={[styles.header, {top: insets.top}]}>
        <ScreenHeader
          trailing={
            <>
              <IconButton
                icon="format-letter-case"
                label={t('book.reader.appearance')}
                onPress={onOpenAppearance}
              />
              {narratedSection ? (
                <IconButton
                  icon="headphones-off"
                  label={t('book.reader.stopListening')}
                  onPress={stopNarration}
                />
              ) : (
                <IconButton
                  icon="headphones"
                  label={t('audio.listen')}
                  onPress={() => startNarration(getSavedSectionId())}
                />
              )}
            </>
          }
        />
      </View>
      <PaginatedBook
        chapters={book.chapters}
        sections={sections}
        location={location}
        size={pageSize}
        bottomInset={pageHeight < height ? 0 : insets.bottom}
        fontSize={fontSize}
        onTurnStart={handleTurnStart}
        onTurnEnd={showPage}
      />
      {narratedSection && (
        <View
          onLayout={({nativeEvent}) =>
            setPlayerHeight(nativeEvent.layout.height)
          }
          style={[
            styles.player,
            {paddingBottom: Math.max(insets.bottom, spacing.sm)},
          ]}>
          <ListenControl
            shouldAutoPlay
            audioUrl={narratedSection.audioUrl}
            title={narratedSection.title}
            onEnd={handleNarrationEnd}
          />
        </View>
      )}
    </View>
  );
};
