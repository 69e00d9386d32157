import type {ComponentRef} from 'react';
import type {View} from 'react-native';
import {captureRef} from 'react-native-view-shot';

import {viewCapture} from './viewCapture';

jest.mock('react-native-view-shot', () => ({captureRef: jest.fn()}));

it('requests a PNG data URI sized in pixels', async () => {
  const view = {} as ComponentRef<typeof View>;

  await viewCapture.capturePng(view, {width: 1080, height: 1920});

  expect(captureRef).toHaveBeenCalledWith(view, {
    width: 1080,
    height: 1920,
    sizeUnit: 'px',
    format: 'png',
    result: 'data-uri',
  });
});
