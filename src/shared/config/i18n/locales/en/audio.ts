export const audio = {
  listen: 'Listen',
  play: 'Play',
  pause: 'Pause',
  seek: 'Audio position',
  preparing: 'Preparing audio…',
  playing: 'Listening',
  paused: 'Paused',
  failed: 'The audio didn’t load.',
  offline: 'You’re offline. Listen once online and it stays on your phone.',
  progress: '{{elapsed}} / {{total}}',
} as const;
