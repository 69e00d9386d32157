import {useState, type FC, type PropsWithChildren} from 'react';
import {StyleSheet, View, type LayoutChangeEvent} from 'react-native';

import {FadeIn, radii, spacing} from '../../../shared/ui';
import {STORY_GRID, StoryScaleContext} from '../model/storyLayout';

/** Below this height the story's text is too small to read, so the screen scrolls instead. */
const MIN_HEIGHT = 410;

/** Reveals a story at the largest size that fits the free space. */
export const StoryPreview: FC<PropsWithChildren> = ({children}) => {
  const [scale, setScale] = useState(MIN_HEIGHT / STORY_GRID.height);

  const handleLayout = ({nativeEvent: {layout}}: LayoutChangeEvent): void =>
    setScale(
      Math.min(
        layout.width / STORY_GRID.width,
        layout.height / STORY_GRID.height,
      ),
    );

  return (
    <View onLayout={handleLayout} style={styles.container}>
      <FadeIn
        initialScale={0.88}
        initialOffsetY={spacing.lg}
        style={styles.story}>
        <StoryScaleContext value={scale}>{children}</StoryScaleContext>
      </FadeIn>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    minHeight: MIN_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  story: {position: 'absolute', overflow: 'hidden', borderRadius: radii.tile},
});
