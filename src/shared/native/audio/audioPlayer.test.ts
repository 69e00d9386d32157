import {DeviceEventEmitter} from 'react-native';
import Sound from 'react-native-sound';

import {createAudioPlayer} from './audioPlayer';

jest.mock('react-native-blob-util', () => ({
  fs: {dirs: {DocumentDir: '/documents'}},
}));
jest.mock('react-native-sound', () =>
  Object.assign(jest.fn(), {setCategory: jest.fn()}),
);

async function loadTrack(loadError: unknown = null) {
  const sound = {
    getDuration: () => 90,
    getCurrentTime: jest.fn(),
    isLoaded: jest.fn(() => true),
    play: jest.fn(),
    pause: jest.fn(),
    release: jest.fn(),
    setCurrentTime: jest.fn(),
  };
  (Sound as unknown as jest.Mock).mockImplementation(
    (_path, _basePath, onLoad) => {
      void Promise.resolve(loadError).then(onLoad);
      return sound;
    },
  );
  const stopService = jest.fn();
  const startService = jest.fn().mockReturnValue(stopService);
  const track = await createAudioPlayer({start: startService}).loadTrack(
    'guide.mp3',
  );
  return {track, sound, startService, stopService};
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('loads the cached file by absolute path', async () => {
  await loadTrack();

  expect(Sound).toHaveBeenLastCalledWith(
    '/documents/audio/guide.mp3',
    '',
    expect.any(Function),
  );
});

it('selects the playback category without mixing', async () => {
  await loadTrack();

  expect(Sound.setCategory).toHaveBeenLastCalledWith('Playback', false);
});

it('rejects when the file cannot be loaded', async () => {
  await expect(loadTrack({code: -1})).rejects.toThrow(
    'Cannot load the audio file "guide.mp3"',
  );
});

it('seeks in seconds', async () => {
  const {track, sound} = await loadTrack();

  track.seekTo(42);

  expect(sound.setCurrentTime).toHaveBeenCalledWith(42);
});

it('reports the native position and state', async () => {
  const {track, sound} = await loadTrack();
  sound.getCurrentTime.mockImplementation(callback => callback(12.5, true));

  expect(await track.getProgress()).toEqual({
    positionSeconds: 12.5,
    isPlaying: true,
  });
});

it('reports a released track as stopped', async () => {
  const {track, sound} = await loadTrack();
  sound.isLoaded.mockReturnValue(false);

  expect(await track.getProgress()).toEqual({
    positionSeconds: 0,
    isPlaying: false,
  });
});

it.each(['pause', 'release'] as const)(
  'stops the playback service on %s',
  async method => {
    const {track, stopService} = await loadTrack();
    track.play(jest.fn());

    track[method]();

    expect(stopService).toHaveBeenCalledTimes(1);
  },
);

it('keeps the playback service for the next track when a finished one is released', async () => {
  const {track, sound, stopService} = await loadTrack();
  sound.play.mockImplementation(onEnd => onEnd(true));
  track.play(jest.fn());

  track.release();

  expect(stopService).not.toHaveBeenCalled();
});

it('stops the playback service 10 seconds after the end of the track', async () => {
  const {track, sound, stopService} = await loadTrack();
  sound.play.mockImplementation(onEnd => onEnd(true));
  track.play(jest.fn());

  jest.advanceTimersByTime(10_000);

  expect(stopService).toHaveBeenCalledTimes(1);
});

it('pauses again when the library restarts a paused track', async () => {
  const {track, sound} = await loadTrack();
  track.play(jest.fn());
  track.pause();

  DeviceEventEmitter.emit('onPlayChange', {isPlaying: true});

  expect(sound.pause).toHaveBeenCalledTimes(2);
});

it('keeps playing when the library reports a requested start', async () => {
  const {track, sound} = await loadTrack();
  track.play(jest.fn());

  DeviceEventEmitter.emit('onPlayChange', {isPlaying: true});

  expect(sound.pause).not.toHaveBeenCalled();
});

it('pauses from the playback notification', async () => {
  const {track, sound, startService} = await loadTrack();
  track.play(jest.fn());

  startService.mock.lastCall[0].onPausePress();

  expect(sound.pause).toHaveBeenCalledTimes(1);
});
