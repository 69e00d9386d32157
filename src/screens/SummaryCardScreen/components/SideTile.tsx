import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {PillEmblem} from '../../../entities/pill';
import {StoryText, useStoryScale} from '../../../features/card-sharing';
import type {PillProgress} from '../../../shared/api';
import {
  areaTones,
  darkTheme,
  lightTheme,
  ThemeContext,
} from '../../../shared/ui';
import {getSummaryStyles} from '../styles';

interface SideTileProps {
  progress: PillProgress;
}

const LARGE_TITLE_MAX_LENGTH = 26;

export const SideTile: FC<SideTileProps> = ({
  progress: {id, newestResult: result},
}) => {
  const {t} = useTranslation();
  const scale = useStoryScale();
  const styles = getSummaryStyles(scale);
  const {dark, light, tint} = areaTones[id];

  return (
    <View
      accessible
      style={[
        styles.tile,
        result ? {backgroundColor: tint} : styles.emptyTile,
      ]}>
      <View style={[styles.emblem, !result && styles.emptyEmblem]}>
        <ThemeContext value={result ? lightTheme : darkTheme}>
          <PillEmblem pillId={id} size={40 * scale} />
        </ThemeContext>
      </View>
      <StoryText
        font="semiBold"
        size={10}
        color={result ? dark : light}
        style={styles.caption}>
        {t(`pill.titles.${id}`)}
      </StoryText>
      {result ? (
        <StoryText
          font="heading"
          size={result.title.length <= LARGE_TITLE_MAX_LENGTH ? 14 : 11.5}
          lineHeightRatio={1.15}
          color={dark}>
          {result.title}
        </StoryText>
      ) : (
        <StoryText
          font="readingItalic"
          size={13}
          lineHeightRatio={1.4}
          color={darkTheme.colors.secondaryText}>
          {t('book.summary.undiscovered')}
        </StoryText>
      )}
    </View>
  );
};
