import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import type {ShareSheet} from '../services';
import {removePathIfExists} from './removePathIfExists';

const EXPORT_DIRECTORY = `${BlobUtil.fs.dirs.CacheDir}/exports`;

export const shareSheet: ShareSheet = {
  async sharePng({baseName, dataUri}) {
    await Share.open({
      url: dataUri,
      type: 'image/png',
      // On Android the library appends the extension.
      filename: Platform.OS === 'android' ? baseName : `${baseName}.png`,
      // The library's Android FileProvider does not cover its default, the external cache.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },

  async shareJson({baseName, json}) {
    const filePath = `${EXPORT_DIRECTORY}/${baseName}.json`;
    await BlobUtil.fs.writeFile(filePath, json, 'utf8');
    await Share.open({
      url: `file://${filePath}`,
      type: 'application/json',
      failOnCancel: false,
    });
  },

  removeFiles: () => removePathIfExists(EXPORT_DIRECTORY),
};
