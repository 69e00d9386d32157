import axios from 'axios';
import {Button} from 'react-native';

import {createFakeBilling} from '../dev/fakes/billing';
import {FakeReminders} from '../dev/fakes/FakeReminders';
import type {
  AppServices,
  AudioDownload,
  AudioDownloadResult,
  Credentials,
  NetworkMonitor,
  TokenKey,
} from '../src/shared/services';
import {createMemoryStorage} from './createMemoryStorage';

const API_URL = 'http://api.test';

function createFakeAudioFiles() {
  let fileNames: string[] = [];

  return {
    listFiles: () => fileNames,
    hasFile: async (fileName: string) => fileNames.includes(fileName),
    downloadFile: jest.fn(
      async ({fileName}: AudioDownload): Promise<AudioDownloadResult> => {
        fileNames.push(fileName);
        return {status: 'stored'};
      },
    ),
    async removeFiles(prefix: string) {
      fileNames = fileNames.filter(fileName => !fileName.startsWith(prefix));
    },
  };
}

function createFakeAudioPlayer() {
  const track = {
    durationSeconds: 178,
    play: jest.fn((_onEnd: (isSuccessful: boolean) => void) => {}),
    pause: jest.fn(),
    seekTo: jest.fn(),
    getProgress: jest.fn(async () => ({positionSeconds: 0, isPlaying: true})),
    release: jest.fn(),
  };
  return {track, loadTrack: jest.fn(async (_fileName: string) => track)};
}

export function createFakeServices(network: NetworkMonitor) {
  const credentialsByKey = new Map<TokenKey, Credentials>();
  const httpClient = axios.create();

  return {
    config: {apiUrl: API_URL, appVersion: '1.0.0'},
    httpClient,
    network,
    storage: createMemoryStorage(),
    tokenStorage: {
      getCredentials: async key => credentialsByKey.get(key) ?? null,
      setCredentials: async (key, credentials) =>
        void credentialsByKey.set(key, credentials),
      removeCredentials: async key => void credentialsByKey.delete(key),
    },
    haptics: {playFeedback: jest.fn()},
    clipboard: {copyText: jest.fn()},
    viewCapture: {
      capturePng: jest.fn(async () => 'data:image/png;base64,AAAA'),
    },
    shareSheet: {
      sharePng: jest.fn(),
      shareJson: jest.fn(),
      removeFiles: jest.fn(),
    },
    audioFiles: createFakeAudioFiles(),
    audioPlayer: createFakeAudioPlayer(),
    billing: createFakeBilling({
      storage: createMemoryStorage(),
      apiUrl: API_URL,
      httpClient,
    }),
    reminders: new FakeReminders(),
    TimePicker: ({onConfirm}) => (
      <Button title="Pick 08:30" onPress={() => onConfirm('08:30')} />
    ),
  } satisfies AppServices;
}
