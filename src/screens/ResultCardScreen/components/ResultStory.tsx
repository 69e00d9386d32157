import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {SceneImage} from '../../../entities/pill';
import {
  StoryFrame,
  StoryText,
  useStoryScale,
} from '../../../features/card-sharing';
import type {PillId, ResultCard} from '../../../shared/api';
import {ArchFrame, areaTones} from '../../../shared/ui';
import {getStoryStyles} from '../styles';

interface ResultStoryProps {
  pillId: PillId;
  card: ResultCard;
}

const LARGE_TITLE_MAX_LENGTH = 18;
const MEDIUM_TITLE_MAX_LENGTH = 30;
const LARGE_PORTRAIT_MAX_LENGTH = 185;

function getTitleSize(title: string): number {
  if (title.length <= LARGE_TITLE_MAX_LENGTH) {
    return 31;
  }
  return title.length <= MEDIUM_TITLE_MAX_LENGTH ? 27 : 22;
}

export const ResultStory: FC<ResultStoryProps> = ({pillId, card}) => {
  const {t} = useTranslation();
  const scale = useStoryScale();
  const tones = areaTones[pillId];
  const styles = getStoryStyles(scale, tones);

  return (
    <StoryFrame backgroundColor={tones.dark} glowColor={tones.main}>
      <View style={styles.content}>
        <StoryText
          font="semiBold"
          size={13}
          color={tones.light}
          style={styles.caption}>
          {t(`result.cardCaptions.${pillId}`)}
        </StoryText>
        <ArchFrame
          width={272 * scale}
          height={252 * scale}
          style={styles.outerArch}>
          <ArchFrame
            width={256 * scale}
            height={236 * scale}
            style={styles.innerArch}>
            <SceneImage pillId={pillId} imageKey={card.imageKey} />
          </ArchFrame>
        </ArchFrame>
        <StoryText
          role="heading"
          font="heading"
          size={getTitleSize(card.title)}
          style={styles.centeredText}>
          {card.title}
        </StoryText>
        <StoryText
          font="reading"
          size={card.portrait.length <= LARGE_PORTRAIT_MAX_LENGTH ? 16.5 : 14}
          lineHeightRatio={1.45}
          style={styles.centeredText}>
          {card.portrait}
        </StoryText>
        <View style={styles.traits}>
          {card.traits.map(trait => (
            <View key={trait} style={styles.trait}>
              <StoryText font="semiBold" size={13}>
                {t(`traits.${trait}`)}
              </StoryText>
            </View>
          ))}
        </View>
      </View>
    </StoryFrame>
  );
};
