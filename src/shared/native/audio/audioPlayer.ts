import {DeviceEventEmitter} from 'react-native';
import Sound from 'react-native-sound';

import type {AudioPlayer, AudioTrack} from '../../services';
import type {PlaybackService} from '../notifications/playbackService';
import {getAudioPath} from './audioDirectory';

/** Android refuses to start the playback service from the background, so it outlasts a track. */
const NEXT_TRACK_TIMEOUT_MS = 10_000;

function loadSound(fileName: string): Promise<Sound> {
  return new Promise((resolve, reject) => {
    // A callback in place of the empty base path would be concatenated into the file path.
    const sound = new Sound(getAudioPath(fileName), '', (cause: unknown) => {
      if (cause) {
        reject(
          new Error(
            `Cannot load the audio file "${fileName}": ${JSON.stringify(cause)}`,
          ),
        );
      } else {
        resolve(sound);
      }
    });
  });
}

function createTrack(
  sound: Sound,
  playbackService: PlaybackService | null,
): AudioTrack {
  let isPlayRequested = false;
  let stopService: (() => void) | undefined;

  // After a call or a change of output, the library restarts even a paused or finished sound.
  const playStateSubscription = DeviceEventEmitter.addListener(
    'onPlayChange',
    () => {
      if (!isPlayRequested) {
        sound.pause();
      }
    },
  );

  function pauseTrack(): void {
    isPlayRequested = false;
    sound.pause();
    stopService?.();
  }

  return {
    durationSeconds: sound.getDuration(),

    play(onEnd) {
      isPlayRequested = true;
      stopService = playbackService?.start({onPausePress: pauseTrack});
      sound.play(isSuccessful => {
        isPlayRequested = false;
        if (stopService) {
          setTimeout(stopService, NEXT_TRACK_TIMEOUT_MS);
          stopService = undefined;
        }
        onEnd(isSuccessful);
      });
    },

    pause: pauseTrack,

    seekTo(positionSeconds) {
      sound.setCurrentTime(positionSeconds);
    },

    getProgress() {
      // A released sound never calls back.
      if (!sound.isLoaded()) {
        return Promise.resolve({positionSeconds: 0, isPlaying: false});
      }
      return new Promise(resolve => {
        sound.getCurrentTime((positionSeconds, isPlaying) =>
          resolve({positionSeconds, isPlaying}),
        );
      });
    },

    release() {
      playStateSubscription.remove();
      sound.release();
      stopService?.();
    },
  };
}

/** `playbackService` is null on iOS, where the audio background mode keeps playback running. */
export function createAudioPlayer(
  playbackService: PlaybackService | null,
): AudioPlayer {
  return {
    async loadTrack(fileName) {
      // Ignores the silent switch and interrupts other apps' audio.
      Sound.setCategory('Playback', false);
      return createTrack(await loadSound(fileName), playbackService);
    },
  };
}
