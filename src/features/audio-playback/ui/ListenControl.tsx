import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../shared/ui';
import {ActivePlayer} from './ActivePlayer';

interface ListenControlProps {
  /** Once listening has started, a new URL starts playing by itself. */
  audioUrl: string;
  /** Audio with the same key replaces this audio on the phone. Defaults to the URL's path. */
  cacheKey?: string;
  title?: string;
  shouldAutoPlay?: boolean;
  onEnd?: () => void;
}

/** The one player for all audio: a Listen button that becomes the player bar. */
export const ListenControl: FC<ListenControlProps> = ({
  audioUrl,
  cacheKey,
  title,
  shouldAutoPlay = false,
  onEnd,
}) => {
  const {t} = useTranslation();
  const [startCount, setStartCount] = useState(shouldAutoPlay ? 1 : 0);
  const handleStart = (): void => setStartCount(startCount + 1);

  return startCount === 0 ? (
    <Button label={t('audio.listen')} icon="headphones" onPress={handleStart} />
  ) : (
    <ActivePlayer
      key={`${startCount}${audioUrl}`}
      audioUrl={audioUrl}
      cacheKey={cacheKey}
      title={title}
      onRetry={handleStart}
      onEnd={onEnd}
    />
  );
};
