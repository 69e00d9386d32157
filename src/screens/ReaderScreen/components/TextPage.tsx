import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {Text as NativeText, View} from 'react-native';

import {SectionEmblem} from '../../../entities/book';
import {Text} from '../../../shared/ui';
import type {BookPage, TextContent} from '../lib/bookPages';
import {getParagraphStyle, type PageLayout} from '../lib/pageLayout';
import {useReaderStyles} from '../styles';

interface TextPageProps {
  page: BookPage;
  content: TextContent;
  layout: PageLayout;
}

const LARGE_TITLE_MAX_LENGTH = 26;

export const TextPage: FC<TextPageProps> = ({
  page: {section, pageNumber, pageCount},
  content,
  layout,
}) => {
  const {t} = useTranslation();
  const styles = useReaderStyles();
  const {lineHeight, columnWidth: width} = layout.typography;
  const paragraphStyle = getParagraphStyle(layout.typography);

  return (
    <>
      {pageNumber === 1 && (
        <View
          style={[
            styles.heading,
            {width, height: layout.headingLineCount * lineHeight},
          ]}>
          <SectionEmblem section={section} size={44} />
          <Text variant="caption" color="primary" allowFontScaling={false}>
            {section.caption}
          </Text>
          <Text
            role="heading"
            variant="title"
            isCentered
            allowFontScaling={false}
            numberOfLines={2}
            style={
              section.title.length <= LARGE_TITLE_MAX_LENGTH
                ? styles.headingTitle
                : styles.longHeadingTitle
            }>
            {section.title}
          </Text>
        </View>
      )}
      <View
        accessible
        role="article"
        aria-label={content.spokenText}
        style={[
          styles.column,
          {width, height: layout.linesPerPage * lineHeight},
        ]}>
        {content.paragraphs.map(({text, firstLineIndex}) => (
          <NativeText
            key={firstLineIndex}
            aria-hidden
            allowFontScaling={false}
            style={[
              paragraphStyle,
              styles.paragraph,
              {top: firstLineIndex * lineHeight},
            ]}>
            {text}
          </NativeText>
        ))}
      </View>
      <View style={[styles.footer, {width}]}>
        <Text variant="small" color="secondaryText" maxFontSizeMultiplier={1.3}>
          {t('book.reader.pageNumber', {page: pageNumber, pageCount})}
        </Text>
        {pageNumber > 1 && (
          <Text
            variant="small"
            color="secondaryText"
            maxFontSizeMultiplier={1.3}
            numberOfLines={1}
            style={styles.runningTitle}>
            {section.title}
          </Text>
        )}
      </View>
    </>
  );
};
