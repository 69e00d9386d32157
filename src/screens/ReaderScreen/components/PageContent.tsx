import {memo, type FC} from 'react';
import {ScrollView, View} from 'react-native';

import {SectionTheme} from '../../../entities/book';
import type {Chapter} from '../../../shared/api';
import type {BookPage} from '../lib/bookPages';
import type {PageLayout} from '../lib/pageLayout';
import {useReaderStyles} from '../styles';
import {EndPage} from './EndPage';
import {SectionStatus} from './SectionStatus';
import {TextPage} from './TextPage';
import {TitlePage} from './TitlePage';

interface PageContentProps {
  page: BookPage;
  layout: PageLayout;
  chapters: Chapter[];
  isInteractive: boolean;
}

export const PageContent: FC<PageContentProps> = memo(
  ({page, layout, chapters, isInteractive}) => {
    const styles = useReaderStyles();
    const {section, content} = page;
    const {marginTop, marginBottom} = layout;

    return (
      <SectionTheme section={section}>
        <View style={[styles.page, {marginTop, marginBottom}]}>
          {content.kind === 'text' && (
            <TextPage page={page} content={content} layout={layout} />
          )}
          {content.kind === 'title' && (
            <TitlePage
              section={section}
              layout={layout}
              bookStartedAt={chapters.at(0)?.completedAt}
              isInteractive={isInteractive}
            />
          )}
          {(content.kind === 'status' || content.kind === 'end') && (
            // These messages overflow the page only at the largest system text sizes.
            <ScrollView
              alwaysBounceVertical={false}
              style={styles.message}
              contentContainerStyle={styles.messageContent}>
              {content.kind === 'status' ? (
                <SectionStatus
                  section={section}
                  isInteractive={isInteractive}
                />
              ) : (
                <EndPage
                  chapterCount={chapters.length}
                  isInteractive={isInteractive}
                />
              )}
            </ScrollView>
          )}
        </View>
      </SectionTheme>
    );
  },
);
