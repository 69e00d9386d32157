import {captureRef} from 'react-native-view-shot';

import type {ViewCapture} from '../services';

export const viewCapture: ViewCapture = {
  // Without `sizeUnit`, iOS reads the size as points and multiplies it by the screen scale.
  capturePng: (view, {width, height}) =>
    captureRef(view, {
      width,
      height,
      sizeUnit: 'px',
      format: 'png',
      result: 'data-uri',
    }),
};
