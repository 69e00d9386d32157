import {useMutation} from '@tanstack/react-query';
import {
  useRef,
  useState,
  type ComponentRef,
  type FC,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {PixelRatio, StyleSheet, View} from 'react-native';

import {useServices} from '../../../shared/services';
import {Button, useIsCompactWindow, useShowSnackbar} from '../../../shared/ui';
import {
  STORY_GRID,
  STORY_PIXEL_SIZE,
  StoryScaleContext,
} from '../model/storyLayout';

interface ShareStoryButtonProps {
  story: ReactNode;
  fileBaseName: string;
  appearance?: 'filled' | 'outlined';
}

/** Lays `story` out, hidden, at one device pixel per exported pixel, then captures and shares it. */
export const ShareStoryButton: FC<ShareStoryButtonProps> = ({
  story,
  fileBaseName,
  appearance,
}) => {
  const {t} = useTranslation();
  const {shareSheet, viewCapture} = useServices();
  const showSnackbar = useShowSnackbar();
  const isCompact = useIsCompactWindow();
  const exportViewRef = useRef<ComponentRef<typeof View>>(null);
  const [isExporting, setIsExporting] = useState(false);
  const exportScale =
    STORY_PIXEL_SIZE.width / PixelRatio.get() / STORY_GRID.width;

  const sharing = useMutation({
    mutationFn: async (view: ComponentRef<typeof View>) => {
      // Layout is reported before the native views are mounted.
      await new Promise(requestAnimationFrame);
      const dataUri = await viewCapture.capturePng(view, STORY_PIXEL_SIZE);
      await shareSheet.sharePng({baseName: fileBaseName, dataUri});
    },
    onError: () => showSnackbar(t('result.shareError')),
    onSettled: () => setIsExporting(false),
  });

  const handleExportLayout = (): void => {
    if (exportViewRef.current && !sharing.isPending) {
      sharing.mutate(exportViewRef.current);
    }
  };

  return (
    <View style={styles.container}>
      <Button
        label={t('result.share')}
        icon={isCompact ? undefined : 'export-variant'}
        appearance={appearance}
        isLoading={isExporting}
        onPress={() => setIsExporting(true)}
      />
      {isExporting && (
        <View aria-hidden style={styles.clip}>
          <View
            ref={exportViewRef}
            testID="story-export"
            collapsable={false}
            onLayout={handleExportLayout}
            style={styles.exportView}>
            <StoryScaleContext value={exportScale}>{story}</StoryScaleContext>
          </View>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {flexGrow: 1},
  clip: {
    position: 'absolute',
    width: StyleSheet.hairlineWidth,
    height: StyleSheet.hairlineWidth,
    overflow: 'hidden',
  },
  exportView: {position: 'absolute'},
});
