import Slider from '@react-native-community/slider';
import moment from 'moment';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {AudioTrack} from '../../../shared/services';
import {
  darkTheme,
  MAX_BAR_FONT_SCALE,
  palette,
  spacing,
  Text,
} from '../../../shared/ui';
import {usePlayback} from '../hooks/usePlayback';
import {PlayerBar} from './PlayerBar';

interface PlaybackControlsProps {
  track: AudioTrack;
  title?: string;
  onEnd: (isSuccessful: boolean) => void;
}

function formatSeconds(seconds: number): string {
  return moment.utc(seconds * 1000).format('m:ss');
}

export const PlaybackControls: FC<PlaybackControlsProps> = ({
  track,
  title,
  onEnd,
}) => {
  const {t} = useTranslation();
  const {
    isPlaying,
    positionSeconds,
    setIsPlaying,
    startSeeking,
    finishSeeking,
  } = usePlayback(track, onEnd);
  const actionName = isPlaying ? 'pause' : 'play';
  const progressText = t('audio.progress', {
    elapsed: formatSeconds(positionSeconds),
    total: formatSeconds(track.durationSeconds),
  });

  return (
    <PlayerBar
      action={{
        icon: actionName,
        label: t(`audio.${actionName}`),
        onPress: () => setIsPlaying(!isPlaying),
      }}>
      <View style={styles.labels}>
        <Text
          variant="smallLabel"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          numberOfLines={1}
          style={styles.title}>
          {title ?? t(isPlaying ? 'audio.playing' : 'audio.paused')}
        </Text>
        <Text
          variant="small"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.progress}>
          {progressText}
        </Text>
      </View>
      <Slider
        accessibilityLabel={t('audio.seek')}
        aria-valuenow={Math.round(positionSeconds)}
        aria-valuemin={0}
        aria-valuemax={Math.ceil(track.durationSeconds)}
        aria-valuetext={progressText}
        tapToSeek
        maximumValue={track.durationSeconds}
        value={positionSeconds}
        onSlidingStart={startSeeking}
        onSlidingComplete={finishSeeking}
        minimumTrackTintColor={palette.accent}
        maximumTrackTintColor={darkTheme.colors.track}
        thumbTintColor={palette.accent}
        style={styles.slider}
      />
    </PlayerBar>
  );
};

const styles = StyleSheet.create({
  labels: {flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xs},
  title: {flex: 1},
  progress: {fontVariant: ['tabular-nums']},
  slider: {height: 48, marginVertical: -spacing.xs},
});
