import BlobUtil from 'react-native-blob-util';

import type {AudioFileCache} from '../../services';
import {AUDIO_DIRECTORY, getAudioPath} from './audioDirectory';
import {startDownload, type ActiveDownload} from './startDownload';

export function createAudioFileCache(): AudioFileCache {
  const downloadsByFileName = new Map<string, ActiveDownload>();

  return {
    hasFile: fileName => BlobUtil.fs.exists(getAudioPath(fileName)),

    downloadFile(download) {
      const {fileName} = download;
      const activeDownload =
        downloadsByFileName.get(fileName) ?? startDownload(download);
      downloadsByFileName.set(fileName, activeDownload);
      return activeDownload.result.finally(() =>
        downloadsByFileName.delete(fileName),
      );
    },

    async removeFiles(prefix) {
      // An active download would otherwise store its file after sign-out.
      const activeDownloads = [...downloadsByFileName]
        .filter(([fileName]) => fileName.startsWith(prefix))
        .map(([, download]) => download);
      activeDownloads.forEach(download => download.cancel());
      await Promise.allSettled(
        activeDownloads.map(download => download.result),
      );

      if (!(await BlobUtil.fs.exists(AUDIO_DIRECTORY))) {
        return;
      }
      const fileNames = await BlobUtil.fs.ls(AUDIO_DIRECTORY);
      await Promise.all(
        fileNames
          .filter(fileName => fileName.startsWith(prefix))
          .map(fileName => BlobUtil.fs.unlink(getAudioPath(fileName))),
      );
    },
  };
}
