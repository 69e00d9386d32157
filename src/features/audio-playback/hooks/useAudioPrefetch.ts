import {noop} from '@tanstack/react-query';
import {useEffect} from 'react';

import {useServices} from '../../../shared/services';
import {useActiveSession} from '../../session';
import {cacheAudioFile} from '../lib/cacheAudioFile';

export function useAudioPrefetch(audioUrl: string | undefined): void {
  const services = useServices();
  const {credentials} = useActiveSession();

  useEffect(() => {
    if (audioUrl !== undefined) {
      // Playback repeats a failed download and reports its error.
      cacheAudioFile(services, credentials, {audioUrl}).catch(noop);
    }
  }, [services, credentials, audioUrl]);
}
