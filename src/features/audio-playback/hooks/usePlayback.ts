import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';

import type {AudioTrack} from '../../../shared/services';

interface Playback {
  isPlaying: boolean;
  positionSeconds: number;
  setIsPlaying: (isPlaying: boolean) => void;
  startSeeking: () => void;
  finishSeeking: (positionSeconds: number) => void;
}

const PROGRESS_INTERVAL_MS = 250;

/** Plays `track` from mount. It pauses when its screen loses focus, so only one track ever plays. */
export function usePlayback(
  track: AudioTrack,
  onEnd: (isSuccessful: boolean) => void,
): Playback {
  const navigation = useNavigation();
  const [isPlaying, setIsPlaying] = useState(navigation.isFocused);
  const [isSeeking, setIsSeeking] = useState(false);
  const [positionSeconds, setPositionSeconds] = useState(0);

  const handleEnd = useEffectEvent((isSuccessful: boolean) => {
    setIsPlaying(false);
    setPositionSeconds(0);
    onEnd(isSuccessful);
  });

  useEffect(
    () => navigation.addListener('blur', () => setIsPlaying(false)),
    [navigation],
  );

  useEffect(() => {
    if (isPlaying) {
      track.play(isSuccessful => handleEnd(isSuccessful));
      return () => track.pause();
    }
  }, [track, isPlaying]);

  useEffect(() => {
    if (!isPlaying || isSeeking) {
      return;
    }
    let hasStarted = false;
    const updateProgress = async (): Promise<void> => {
      const progress = await track.getProgress();
      if (progress.isPlaying) {
        hasStarted = true;
        setPositionSeconds(progress.positionSeconds);
      } else if (hasStarted) {
        // The system paused the track, for instance for a phone call.
        setIsPlaying(false);
      }
    };
    const timer = setInterval(
      () => void updateProgress(),
      PROGRESS_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [track, isPlaying, isSeeking]);

  return {
    isPlaying,
    positionSeconds,
    setIsPlaying,
    startSeeking: () => setIsSeeking(true),
    finishSeeking(targetSeconds) {
      track.seekTo(targetSeconds);
      setPositionSeconds(targetSeconds);
      setIsSeeking(false);
    },
  };
}
