import type {FC, PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Logo, VerticalGradient} from '../../../shared/ui';
import {
  COVERED_GRID_HEIGHT,
  STORY_GRID,
  useStoryScale,
} from '../model/storyLayout';
import {StoryText} from './StoryText';

interface StoryFrameProps extends PropsWithChildren {
  backgroundColor: string;
  glowColor: string;
}

/** The 9:16 ground of a story, with its content between the two covered bands. */
export const StoryFrame: FC<StoryFrameProps> = ({
  backgroundColor,
  glowColor,
  children,
}) => {
  const {t} = useTranslation();
  const scale = useStoryScale();

  return (
    <View
      style={{
        width: STORY_GRID.width * scale,
        height: STORY_GRID.height * scale,
        backgroundColor,
      }}>
      <VerticalGradient
        topColor={backgroundColor}
        bottomColor={glowColor}
        bottomOpacity={0.35}
        startOffset={0.5}
      />
      <View style={[styles.content, {marginTop: COVERED_GRID_HEIGHT * scale}]}>
        {children}
      </View>
      <View
        style={[
          styles.brand,
          {
            height: COVERED_GRID_HEIGHT * scale,
            paddingBottom: 20 * scale,
            gap: 6 * scale,
          },
        ]}>
        <Logo width={34 * scale} />
        <StoryText font="heading" size={17}>
          {t('common.appName')}
        </StoryText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  content: {flex: 1},
  brand: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center'},
});
