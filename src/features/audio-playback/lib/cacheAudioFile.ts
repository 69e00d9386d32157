import type {AppServices, Credentials} from '../../../shared/services';

export interface AudioSource {
  /** Its query holds the text revision. */
  audioUrl: string;
  /** The phone keeps one file per key, that of the latest revision. Defaults to the URL's path. */
  cacheKey?: string;
}

function replaceUnsafeCharacters(text: string): string {
  return text.replace(/\W/g, '-');
}

/** Downloads the file of an audio source unless it is cached, and returns its name. */
export async function cacheAudioFile(
  {audioFiles, config}: AppServices,
  {userId, token}: Credentials,
  {audioUrl, cacheKey}: AudioSource,
): Promise<string> {
  const [path, query] = audioUrl.split('?');
  const prefix = `${userId}.${replaceUnsafeCharacters(cacheKey ?? path)}.`;
  const fileName = `${prefix}${replaceUnsafeCharacters(query)}.mp3`;

  if (!(await audioFiles.hasFile(fileName))) {
    await audioFiles.removeFiles(prefix);
    const download = await audioFiles.downloadFile({
      url: config.apiUrl + audioUrl,
      token,
      fileName,
    });
    if (download.status === 'refused') {
      throw new Error(`GET ${path} returned status ${download.httpStatus}`);
    }
  }
  return fileName;
}
