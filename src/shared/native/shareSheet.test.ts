import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import {shareSheet} from './shareSheet';

jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: {CacheDir: '/cache'},
    writeFile: jest.fn(),
    exists: async () => true,
    unlink: jest.fn(),
  },
}));

it('shares a PNG from internal storage with one file extension', async () => {
  await shareSheet.sharePng({
    baseName: 'card',
    dataUri: 'data:image/png;base64,AAAA',
  });

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'data:image/png;base64,AAAA',
    type: 'image/png',
    filename: Platform.select({ios: 'card.png', android: 'card'}),
    useInternalStorage: true,
    failOnCancel: false,
  });
});

it('writes JSON to the cache as UTF-8', async () => {
  await shareSheet.shareJson({baseName: 'export', json: '{"title":"Café"}'});

  expect(BlobUtil.fs.writeFile).toHaveBeenLastCalledWith(
    '/cache/exports/export.json',
    '{"title":"Café"}',
    'utf8',
  );
});

it('shares JSON as a file URL', async () => {
  await shareSheet.shareJson({baseName: 'export', json: '{}'});

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/exports/export.json',
    type: 'application/json',
    failOnCancel: false,
  });
});

it('removes the directory of exported files', async () => {
  await shareSheet.removeFiles();

  expect(BlobUtil.fs.unlink).toHaveBeenLastCalledWith('/cache/exports');
});
