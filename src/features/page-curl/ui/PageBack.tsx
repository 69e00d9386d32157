import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';

import {useTheme} from '../../../shared/ui';
import type {Fold, PageSize} from '../lib/foldGeometry';
import {darkPaperShading, lightPaperShading} from '../lib/paperShading';
import {FoldClip} from './FoldClip';
import {FoldGradient} from './FoldGradient';

interface PageBackProps extends PropsWithChildren {
  size: PageSize;
  fold: DerivedValue<Fold>;
}

/** The lifted part of a page and its shadows. `children` is the front's content, shown mirrored. */
export const PageBack: FC<PageBackProps> = ({size, fold, children}) => {
  const {isDark, colors} = useTheme();
  const {backTint, backStops, nextPageShadowStops, boxShadow} = isDark
    ? darkPaperShading
    : lightPaperShading;
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: fold.get().elevation > 0 ? 1 : 0,
  }));

  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.layer, visibilityStyle]}>
      <FoldGradient
        size={size}
        fold={fold}
        side="front"
        stops={nextPageShadowStops}
        maxWidth={size.width * 0.3}
      />
      <FoldClip size={size} fold={fold} side="back">
        <View style={[size, {backgroundColor: colors.readerPage, boxShadow}]}>
          <View style={[styles.surface, {backgroundColor: backTint}]}>
            <View style={styles.mirroredContent}>{children}</View>
            <FoldGradient
              size={size}
              fold={fold}
              side="back"
              stops={backStops}
              maxWidth={size.width * 0.36}
            />
          </View>
        </View>
      </FoldClip>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  layer: {pointerEvents: 'none'},
  surface: {flex: 1, overflow: 'hidden'},
  mirroredContent: {flex: 1, opacity: 0.1, transform: [{scaleX: -1}]},
});
