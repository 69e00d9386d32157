import {createStore, delMany, get, keys, set} from 'idb-keyval';

import type {
  AudioFileCache,
  AudioPlayer,
  AudioTrack,
} from '../../../src/shared/services';

const store = createStore('audio', 'files');

export const audioFileCache: AudioFileCache = {
  hasFile: async fileName => (await get(fileName, store)) !== undefined,

  async downloadFile({url, token, fileName}) {
    const response = await fetch(url, {
      headers: {Authorization: `Bearer ${token}`},
    });
    if (response.status !== 200) {
      return {status: 'refused', httpStatus: response.status};
    }
    await set(fileName, await response.blob(), store);
    return {status: 'stored'};
  },

  async removeFiles(prefix) {
    const fileNames = await keys<string>(store);
    await delMany(
      fileNames.filter(fileName => fileName.startsWith(prefix)),
      store,
    );
  },
};

function createTrack(audio: HTMLAudioElement): AudioTrack {
  return {
    durationSeconds: audio.duration,
    play(onEnd) {
      audio.onended = () => onEnd(true);
      audio.onerror = () => onEnd(false);
      audio.play().catch((error: DOMException) => {
        // An AbortError means that `pause` ran before playback began.
        if (error.name !== 'AbortError') {
          onEnd(false);
        }
      });
    },
    pause: () => audio.pause(),
    seekTo(positionSeconds) {
      audio.currentTime = positionSeconds;
    },
    getProgress: async () => ({
      positionSeconds: audio.currentTime,
      isPlaying: !audio.paused,
    }),
    release() {
      audio.pause();
      URL.revokeObjectURL(audio.src);
    },
  };
}

export const audioPlayer: AudioPlayer = {
  async loadTrack(fileName) {
    const file = await get<Blob>(fileName, store);
    if (!file) {
      throw new Error(`Audio file "${fileName}" is not in the cache.`);
    }

    const audio = new Audio(URL.createObjectURL(file));
    await new Promise((resolve, reject) => {
      audio.onloadedmetadata = resolve;
      audio.onerror = () =>
        reject(new Error(`Cannot decode audio file "${fileName}".`));
    });
    return createTrack(audio);
  },
};
