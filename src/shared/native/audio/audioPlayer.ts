import Sound from 'react-native-sound';

import type {AudioPlayer, AudioTrack} from '../../services';
import type {PlaybackService} from '../notifications/playbackService';
import {getAudioPath} from './audioDirectory';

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
  let stopService: (() => void) | undefined;

  function pauseTrack(): void {
    sound.pause();
    stopService?.();
  }

  return {
    durationSeconds: sound.getDuration(),

    play(onEnd) {
      stopService = playbackService?.start({onPausePress: pauseTrack});
      sound.play(isSuccessful => {
        stopService?.();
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
