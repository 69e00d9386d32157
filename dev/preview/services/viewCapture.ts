import {domToCanvas} from 'modern-screenshot';

import type {ViewCapture} from '../../../src/shared/services';

export const viewCapture: ViewCapture = {
  async capturePng(view, {width, height}) {
    // In react-native-web a view's ref is its DOM element.
    const element = view as unknown as HTMLElement;
    const rendering = await domToCanvas(element, {
      width: element.offsetWidth,
      height: element.offsetHeight,
      scale: width / element.offsetWidth,
      // As on a phone, the view's own position and transform are not captured.
      style: {
        position: 'relative',
        inset: 'auto',
        margin: '0',
        transform: 'none',
      },
    });

    // `scale` rounds down, so a second canvas gives the exact size.
    const canvas = document.createElement('canvas');
    canvas.width = width;
    canvas.height = height;
    canvas.getContext('2d')!.drawImage(rendering, 0, 0, width, height);
    return canvas.toDataURL('image/png');
  },
};
