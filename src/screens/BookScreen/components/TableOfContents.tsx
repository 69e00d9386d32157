import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {
  BookCover,
  describeUnwrittenChapters,
  SectionTheme,
  useBookSections,
  type BookSection,
  type LoadedBook,
} from '../../../entities/book';
import {useAccess} from '../../../entities/entitlement';
import {
  getLastSectionId,
  selectSectionState,
  useReadingState,
} from '../../../features/reading-position';
import {useIsOnline} from '../../../shared/lib/useIsOnline';
import {useRootNavigation} from '../../../shared/routes';
import {
  Button,
  IconButton,
  Notice,
  Screen,
  ScreenHeader,
  Text,
} from '../../../shared/ui';
import {useBookStyles} from '../styles';
import {SectionRow} from './SectionRow';

interface TableOfContentsProps {
  book: LoadedBook;
}

export const TableOfContents: FC<TableOfContentsProps> = ({book}) => {
  const {t} = useTranslation();
  const styles = useBookStyles();
  const navigation = useRootNavigation();
  const {height} = useWindowDimensions();
  const isOnline = useIsOnline();
  const {hasBook} = useAccess();
  const sections = useBookSections(book);
  const readingState = useReadingState(book);
  const lastSectionId = getLastSectionId(readingState);

  const resumeBook = (shouldListen: boolean): void =>
    navigation.navigate('Reader', {sectionId: lastSectionId, shouldListen});

  const offerBook = (): void =>
    navigation.navigate('Paywall', {
      offer: {kind: 'book'},
      destination: {name: 'Reader', params: {sectionId: lastSectionId}},
    });

  const openSection = ({id, chapter}: BookSection): void => {
    if (hasBook) {
      navigation.navigate('Reader', {sectionId: id});
    } else {
      navigation.navigate('Paywall', {
        offer: chapter
          ? {kind: 'chapter', pillId: chapter.pillId}
          : {kind: 'book'},
        destination: {name: 'Reader', params: {sectionId: id}},
      });
    }
  };

  const listenButton = (
    <IconButton
      icon="headphones"
      label={t('audio.listen')}
      onPress={() => resumeBook(true)}
    />
  );
  const footer = hasBook ? (
    <Button
      label={t(readingState ? 'book.continueReading' : 'book.startReading')}
      onPress={() => resumeBook(false)}
    />
  ) : (
    <Button label={t('book.unlock')} icon="lock-outline" onPress={offerBook} />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('book.title')}
          trailing={hasBook && listenButton}
        />
      }
      footer={footer}>
      {!isOnline && hasBook && (
        <Notice icon="cloud-off-outline" message={t('book.offline')} />
      )}
      <View style={styles.cover}>
        <BookCover
          height={height * 0.3}
          startedAt={book.chapters[0].completedAt}
        />
      </View>
      {!hasBook && (
        <Text color="secondaryText" isCentered>
          {t('book.lockedMessage')}
        </Text>
      )}
      <View>
        {sections.map(section => (
          <SectionTheme key={section.id} section={section}>
            <SectionRow
              section={section}
              readingState={selectSectionState(readingState, section)}
              onOpen={() => openSection(section)}
            />
          </SectionTheme>
        ))}
      </View>
      <Text variant="small" color="secondaryText" isCentered>
        {describeUnwrittenChapters(book.chapters.length)}
      </Text>
    </Screen>
  );
};
