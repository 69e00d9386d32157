import {useEffect, useState} from 'react';

import {useServices, type AudioTrack} from '../../../shared/services';
import {useActiveSession} from '../../session';
import {loadAudioTrack} from '../lib/loadAudioTrack';

type TrackStatus =
  | {phase: 'preparing'}
  | {phase: 'failed'}
  | {phase: 'ready'; track: AudioTrack};

/** Loads the track on mount and releases it on unmount. */
export function useAudioTrack(audioUrl: string): TrackStatus {
  const services = useServices();
  const {credentials} = useActiveSession();
  const [status, setStatus] = useState<TrackStatus>({phase: 'preparing'});

  useEffect(() => {
    const loading = loadAudioTrack(services, credentials, audioUrl).then(
      track => {
        setStatus({phase: 'ready', track});
        return track;
      },
      () => setStatus({phase: 'failed'}),
    );
    return () => void loading.then(track => track?.release());
  }, [services, credentials, audioUrl]);

  return status;
}
