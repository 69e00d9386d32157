import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useState} from 'react';

import {refreshHome} from '../../../entities/home';
import {useServices, type AudioTrack} from '../../../shared/services';
import {useActiveSession} from '../../session';
import {loadAudioTrack} from '../lib/loadAudioTrack';

type TrackStatus =
  | {phase: 'preparing'}
  | {phase: 'failed'}
  | {phase: 'ready'; track: AudioTrack};

/** Loads the track on mount and releases it on unmount. */
export function useAudioTrack(
  audioUrl: string,
  cacheKey?: string,
): TrackStatus {
  const services = useServices();
  const queryClient = useQueryClient();
  const {credentials} = useActiveSession();
  const [status, setStatus] = useState<TrackStatus>({phase: 'preparing'});

  useEffect(() => {
    const source = {audioUrl, cacheKey};
    const loading = loadAudioTrack(services, credentials, source).then(
      track => {
        setStatus({phase: 'ready', track});
        return track;
      },
      () => {
        setStatus({phase: 'failed'});
        // Downloads bypass the API client, so Home reveals an ended session or a refund.
        void refreshHome(queryClient);
      },
    );
    return () => void loading.then(track => track?.release());
  }, [services, credentials, audioUrl, cacheKey, queryClient]);

  return status;
}
