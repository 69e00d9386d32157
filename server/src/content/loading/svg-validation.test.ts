import {describe, expect, it} from 'vitest';
import {validateSvg} from './svg-validation.ts';

function createSvg(body: string, viewBox = '0 0 400 300') {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${body}</svg>`;
}

describe('validateSvg', () => {
  it('accepts a shape with a gradient', () => {
    const svg = createSvg(
      '<defs><linearGradient id="boat-sky"><stop stop-color="#FFF"/></linearGradient></defs>\n<rect fill="url(#boat-sky)"/>',
    );

    expect(validateSvg(svg, 'boat')).toEqual([]);
  });

  it.each([
    ['<filter/>', '<filter>', 'element is not supported'],
    ['<rect style="fill:red"/>', '<rect>', 'attribute style is not supported'],
    ['<g><!-- sky --></g>', '<g>', 'contains text or a comment'],
    [
      '<clipPath id="hull"/>',
      '<clipPath>',
      'id "hull" does not start with "boat"',
    ],
    [
      '<rect fill="url(#boat-sea)"/>',
      '<rect>',
      'fill="url(#boat-sea)" names no gradient or clip path of this file',
    ],
    ['\n<g>', 'line 2', 'invalid XML: Missing end tag for element g'],
  ])('rejects %j', (body, entry, cause) => {
    expect(validateSvg(createSvg(body), 'boat')).toEqual([{entry, cause}]);
  });

  it('rejects another viewBox', () => {
    expect(validateSvg(createSvg('', '0 0 96 96'), 'boat')).toMatchObject([
      {cause: 'expected the root <svg viewBox="0 0 400 300">'},
    ]);
  });

  it('rejects a file over 8 KiB', () => {
    expect(validateSvg(createSvg('').padEnd(8193), 'boat')).toMatchObject([
      {cause: 'has 8193 bytes, expected at most 8192'},
    ]);
  });
});
