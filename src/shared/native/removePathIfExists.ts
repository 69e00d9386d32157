import BlobUtil from 'react-native-blob-util';

/** Removes a file, or a directory with its contents. On Android `unlink` rejects for a missing path. */
export async function removePathIfExists(path: string): Promise<void> {
  if (await BlobUtil.fs.exists(path)) {
    await BlobUtil.fs.unlink(path);
  }
}
