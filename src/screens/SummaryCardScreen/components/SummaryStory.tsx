import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  StoryFrame,
  StoryText,
  useStoryScale,
} from '../../../features/card-sharing';
import type {PillProgress} from '../../../shared/api';
import {areaTones, palette} from '../../../shared/ui';
import {composeTagline} from '../lib/composeTagline';
import {getSummaryStyles} from '../styles';
import {SideTile} from './SideTile';

interface SummaryStoryProps {
  pills: PillProgress[];
}

const LARGE_TAGLINE_MAX_LENGTH = 42;

export const SummaryStory: FC<SummaryStoryProps> = ({pills}) => {
  const {t} = useTranslation();
  const styles = getSummaryStyles(useStoryScale());
  const tagline = composeTagline(pills);

  return (
    <StoryFrame
      backgroundColor={palette.ink}
      glowColor={areaTones.purpose.main}>
      <View style={styles.content}>
        <StoryText role="heading" font="heading" size={30}>
          {t('book.summary.title')}
        </StoryText>
        <StoryText
          font="reading"
          size={tagline.length <= LARGE_TAGLINE_MAX_LENGTH ? 15 : 13}
          lineHeightRatio={1.45}
          style={styles.tagline}>
          {tagline}
        </StoryText>
        <View style={styles.grid}>
          {pills.map(progress => (
            <SideTile key={progress.id} progress={progress} />
          ))}
        </View>
      </View>
    </StoryFrame>
  );
};
