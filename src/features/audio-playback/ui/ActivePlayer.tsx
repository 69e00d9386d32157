import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';

import {useIsOnline} from '../../../shared/lib/useIsOnline';
import {MAX_BAR_FONT_SCALE, Text} from '../../../shared/ui';
import {useAudioTrack} from '../hooks/useAudioTrack';
import {PlaybackControls} from './PlaybackControls';
import {PlayerBar} from './PlayerBar';

interface ActivePlayerProps {
  audioUrl: string;
  cacheKey?: string;
  title?: string;
  onRetry: () => void;
  onEnd?: () => void;
}

export const ActivePlayer: FC<ActivePlayerProps> = ({
  audioUrl,
  cacheKey,
  title,
  onRetry,
  onEnd,
}) => {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const status = useAudioTrack(audioUrl, cacheKey);
  const [hasPlaybackFailed, setHasPlaybackFailed] = useState(false);

  const handleEnd = (isSuccessful: boolean): void =>
    isSuccessful ? onEnd?.() : setHasPlaybackFailed(true);

  if (status.phase === 'preparing') {
    return (
      <PlayerBar>
        <Text
          aria-live="polite"
          variant="smallLabel"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t('audio.preparing')}
        </Text>
      </PlayerBar>
    );
  }
  if (status.phase === 'failed' || hasPlaybackFailed) {
    return (
      <PlayerBar
        action={{icon: 'refresh', label: t('common.retry'), onPress: onRetry}}>
        <Text
          role="alert"
          variant="small"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t(isOnline ? 'audio.failed' : 'audio.offline')}
        </Text>
      </PlayerBar>
    );
  }
  return (
    <PlaybackControls track={status.track} title={title} onEnd={handleEnd} />
  );
};
