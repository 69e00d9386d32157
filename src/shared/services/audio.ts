export interface AudioDownload {
  url: string;
  token: string;
  fileName: string;
}

export type AudioDownloadResult =
  {status: 'stored'} | {status: 'refused'; httpStatus: number};

/** File names are relative to the cache directory, whose absolute path changes between iOS updates. */
export interface AudioFileCache {
  hasFile(fileName: string): Promise<boolean>;
  /** Stores only a complete 200 response. Rejects on a connection error or a truncated body. */
  downloadFile(download: AudioDownload): Promise<AudioDownloadResult>;
  /** Removes every file whose name starts with `prefix`. */
  removeFiles(prefix: string): Promise<void>;
}

export interface AudioTrack {
  durationSeconds: number;
  /** Starts or resumes playback. `onEnd` runs at the end of the track or on a decoding error. */
  play(onEnd: (isSuccessful: boolean) => void): void;
  pause(): void;
  seekTo(positionSeconds: number): void;
  getProgress(): Promise<{positionSeconds: number; isPlaying: boolean}>;
  release(): void;
}

export interface AudioPlayer {
  /** Loads a file that `AudioFileCache` holds. */
  loadTrack(fileName: string): Promise<AudioTrack>;
}
