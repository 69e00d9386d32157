import type {
  AppServices,
  AudioTrack,
  Credentials,
} from '../../../shared/services';
import {cacheAudioFile, type AudioSource} from './cacheAudioFile';

export async function loadAudioTrack(
  services: AppServices,
  credentials: Credentials,
  source: AudioSource,
): Promise<AudioTrack> {
  const {audioFiles, audioPlayer} = services;
  const fileName = await cacheAudioFile(services, credentials, source);

  return audioPlayer.loadTrack(fileName).catch(async (error: unknown) => {
    // Retry then downloads the file again instead of decoding the same bytes.
    await audioFiles.removeFiles(fileName);
    throw error;
  });
}
