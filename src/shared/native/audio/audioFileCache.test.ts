import {createAudioFileCache} from './audioFileCache';

const mockSizeByPath = new Map<string, number | undefined>();
const mockFetch = jest.fn();

jest.mock('react-native-blob-util', () => ({
  config: ({path}: {path: string}) => ({
    fetch: (...parameters: unknown[]) => mockFetch(path, ...parameters),
  }),
  ios: {excludeFromBackupKey: jest.fn()},
  fs: {
    dirs: {DocumentDir: '/documents'},
    exists: async (path: string) =>
      [...mockSizeByPath.keys()].some(
        key => key === path || key.startsWith(`${path}/`),
      ),
    stat: async (path: string) => ({size: mockSizeByPath.get(path)}),
    ls: async () =>
      [...mockSizeByPath.keys()].map(path => path.split('/').pop()),
    async mv(source: string, destination: string) {
      mockSizeByPath.set(destination, mockSizeByPath.get(source));
      mockSizeByPath.delete(source);
    },
    async unlink(path: string) {
      if (!mockSizeByPath.delete(path)) {
        throw new Error(`Failed to delete '${path}'`);
      }
    },
  },
}));

const download = {
  url: 'https://api.example.com/audio/guide/1',
  token: 'token-1',
  fileName: 'user-1-guide.mp3',
};

/** Writes `byteCount` bytes of a 100-byte body, then ends the request as `ending` says. */
function stubResponse({
  status = 200,
  byteCount = 100,
  ending = 'response',
} = {}) {
  mockFetch.mockImplementation((path: string) => {
    mockSizeByPath.set(path, byteCount);
    const cancel = jest.fn();
    const request = new Promise((resolve, reject) => {
      cancel.mockImplementation(() => reject(new Error('canceled')));
      if (ending === 'response') {
        resolve({info: () => ({status, headers: {'Content-Length': '100'}})});
      } else if (ending === 'error') {
        reject(new Error('Download interrupted.'));
      }
    });
    return Object.assign(request, {cancel, progress: jest.fn()});
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  mockSizeByPath.clear();
  mockFetch.mockReset();
});

it('sends the bearer token', async () => {
  stubResponse();

  await createAudioFileCache().downloadFile(download);

  expect(mockFetch).toHaveBeenCalledWith(
    '/documents/audio/user-1-guide.mp3.part',
    'GET',
    'https://api.example.com/audio/guide/1',
    {Authorization: 'Bearer token-1'},
  );
});

it('stores a complete response under its file name', async () => {
  stubResponse();

  await createAudioFileCache().downloadFile(download);

  expect([...mockSizeByPath]).toEqual([
    ['/documents/audio/user-1-guide.mp3', 100],
  ]);
});

it('keeps no file for a refused request', async () => {
  stubResponse({status: 403});

  const result = await createAudioFileCache().downloadFile(download);

  expect(result).toEqual({status: 'refused', httpStatus: 403});
  expect(mockSizeByPath.size).toBe(0);
});

it('keeps no file after a connection error', async () => {
  stubResponse({byteCount: 40, ending: 'error'});

  await expect(createAudioFileCache().downloadFile(download)).rejects.toThrow(
    'Download interrupted.',
  );
  expect(mockSizeByPath.size).toBe(0);
});

it('keeps no file that is shorter than Content-Length', async () => {
  stubResponse({byteCount: 40});

  await expect(createAudioFileCache().downloadFile(download)).rejects.toThrow(
    '40 of 100 bytes',
  );
  expect(mockSizeByPath.size).toBe(0);
});

it('cancels a download that is idle for 45 seconds', async () => {
  stubResponse({byteCount: 40, ending: 'none'});
  const result = createAudioFileCache().downloadFile(download);

  jest.advanceTimersByTime(45_000);

  await expect(result).rejects.toThrow('canceled');
});

it('sends one request for parallel downloads of a file', async () => {
  stubResponse();
  const cache = createAudioFileCache();

  await Promise.all([
    cache.downloadFile(download),
    cache.downloadFile(download),
  ]);

  expect(mockFetch).toHaveBeenCalledTimes(1);
});

it('does not report a partial file left by a terminated app', async () => {
  mockSizeByPath.set('/documents/audio/user-1-guide.mp3.part', 40);

  expect(await createAudioFileCache().hasFile('user-1-guide.mp3')).toBe(false);
});

it('removes only files with the prefix', async () => {
  mockSizeByPath
    .set('/documents/audio/user-1-guide.mp3', 100)
    .set('/documents/audio/user-2-guide.mp3', 100);

  await createAudioFileCache().removeFiles('user-1');

  expect([...mockSizeByPath.keys()]).toEqual([
    '/documents/audio/user-2-guide.mp3',
  ]);
});

it('cancels an active download when its prefix is removed', async () => {
  stubResponse({byteCount: 40, ending: 'none'});
  const cache = createAudioFileCache();

  const [result] = await Promise.allSettled([
    cache.downloadFile(download),
    cache.removeFiles('user-1'),
  ]);

  expect(result.status).toBe('rejected');
  expect(mockSizeByPath.size).toBe(0);
});
