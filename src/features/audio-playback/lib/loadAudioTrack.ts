import type {
  AppServices,
  AudioTrack,
  Credentials,
} from '../../../shared/services';

function getFileNamePrefix(userId: string, urlPart: string): string {
  return `${userId}${urlPart.replace(/\W/g, '-')}`;
}

/**
 * Loads the cached file for `audioUrl`, downloading it first when it is missing. The URL's query
 * holds the text revision, so a rewritten text gets a new file and its old one is removed.
 */
export async function loadAudioTrack(
  {
    audioFiles,
    audioPlayer,
    config,
  }: Pick<AppServices, 'audioFiles' | 'audioPlayer' | 'config'>,
  {userId, token}: Credentials,
  audioUrl: string,
): Promise<AudioTrack> {
  const fileName = `${getFileNamePrefix(userId, audioUrl)}.mp3`;

  if (!(await audioFiles.hasFile(fileName))) {
    const [path] = audioUrl.split('?');
    await audioFiles.removeFiles(getFileNamePrefix(userId, `${path}?`));
    const download = await audioFiles.downloadFile({
      url: config.apiUrl + audioUrl,
      token,
      fileName,
    });
    if (download.status === 'refused') {
      throw new Error(`GET ${path} returned status ${download.httpStatus}`);
    }
  }
  return audioPlayer.loadTrack(fileName).catch(async (error: unknown) => {
    // Retry then downloads the file again instead of decoding the same bytes.
    await audioFiles.removeFiles(fileName);
    throw error;
  });
}
