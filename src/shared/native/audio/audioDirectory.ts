import BlobUtil from 'react-native-blob-util';

// Not CacheDir: the system may empty it, and played audio must stay available offline.
export const AUDIO_DIRECTORY = `${BlobUtil.fs.dirs.DocumentDir}/audio`;

export function getAudioPath(fileName: string): string {
  return `${AUDIO_DIRECTORY}/${fileName}`;
}
