import type {ComponentRef} from 'react';
import type {View} from 'react-native';

export interface PixelSize {
  width: number;
  height: number;
}

export interface ViewCapture {
  /** Renders `view`, scaled to `size`, and returns the PNG as a data URI. */
  capturePng(view: ComponentRef<typeof View>, size: PixelSize): Promise<string>;
}

/** Sharing resolves when the sheet closes, also on cancellation. `baseName` has no extension. */
export interface ShareSheet {
  sharePng(file: {baseName: string; dataUri: string}): Promise<void>;
  shareJson(file: {baseName: string; json: string}): Promise<void>;
  /** Removes the files of `shareJson`, which the receiving app may read after the sheet closes. */
  removeFiles(): Promise<void>;
}
