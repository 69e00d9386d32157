import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';

import type {AudioDownload, AudioDownloadResult} from '../../services';
import {removePathIfExists} from '../removePathIfExists';
import {AUDIO_DIRECTORY, getAudioPath} from './audioDirectory';

const IDLE_TIMEOUT_MS = 45_000;

export interface ActiveDownload {
  result: Promise<AudioDownloadResult>;
  cancel(): void;
}

/** On iOS the library ignores write errors, so a full disk leaves a short file without an error. */
async function assertFileComplete(
  filePath: string,
  headers: Record<string, string>,
): Promise<void> {
  const contentLength = Object.entries(headers).find(
    ([name]) => name.toLowerCase() === 'content-length',
  )?.[1];
  const minimumByteCount = Number(contentLength ?? 1);
  const {size} = await BlobUtil.fs.stat(filePath);
  if (size < minimumByteCount) {
    throw new Error(
      `The audio download is truncated: ${size} of ${minimumByteCount} bytes.`,
    );
  }
}

/** Writes to a temporary file, which gets `fileName` only after a complete 200 response. */
export function startDownload({
  url,
  token,
  fileName,
}: AudioDownload): ActiveDownload {
  const filePath = getAudioPath(fileName);
  const temporaryPath = `${filePath}.part`;
  const request = BlobUtil.config({path: temporaryPath, overwrite: true}).fetch(
    'GET',
    url,
    {
      Authorization: `Bearer ${token}`,
    },
  );

  function cancelRequest(): void {
    void request.cancel();
  }

  // On Android the library applies no read timeout to a file download.
  let idleTimer = setTimeout(cancelRequest, IDLE_TIMEOUT_MS);
  void request.progress(() => {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(cancelRequest, IDLE_TIMEOUT_MS);
  });

  async function storeResponse(): Promise<AudioDownloadResult> {
    try {
      const responseInfo = (await request).info();
      if (responseInfo.status !== 200) {
        return {status: 'refused', httpStatus: responseInfo.status};
      }
      await assertFileComplete(
        temporaryPath,
        responseInfo.headers as Record<string, string>,
      );
      if (Platform.OS === 'ios') {
        await BlobUtil.ios.excludeFromBackupKey(AUDIO_DIRECTORY);
      }
      // On iOS `mv` fails when the destination exists.
      await removePathIfExists(filePath);
      await BlobUtil.fs.mv(temporaryPath, filePath);
      return {status: 'stored'};
    } finally {
      clearTimeout(idleTimer);
      await removePathIfExists(temporaryPath);
    }
  }

  return {result: storeResponse(), cancel: cancelRequest};
}
