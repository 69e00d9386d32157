export interface AudioWriter {
  /** Speaks `sections` in order, with a pause between them, and returns an MP3 file. */
  write(sections: readonly string[]): Promise<Buffer>;
}
