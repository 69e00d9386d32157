import {parseXml, XmlElement, XmlError, XmlText} from '@rgrove/parse-xml';
import type {SeedIssue} from './seed-error.ts';

type SvgIssue = Omit<SeedIssue, 'file'>;

const MAX_BYTE_COUNT = 8192;
const VIEW_BOX = '0 0 400 300';

// The subset that react-native-svg draws alike on Android and iOS.
const DEFINITION_ELEMENTS = ['linearGradient', 'radialGradient', 'clipPath'];
const SUPPORTED_ELEMENTS = new Set([
  ...'svg defs g stop path rect circle ellipse line polyline polygon'.split(
    ' ',
  ),
  ...DEFINITION_ELEMENTS,
]);
const SUPPORTED_ATTRIBUTES = new Set(
  [
    'xmlns viewBox id transform opacity clip-path clip-rule',
    'd points x y x1 y1 x2 y2 cx cy r rx ry width height',
    'fill fill-opacity fill-rule stroke stroke-width stroke-opacity',
    'stroke-linecap stroke-linejoin stroke-miterlimit stroke-dasharray stroke-dashoffset',
    'gradientUnits gradientTransform fx fy offset stop-color stop-opacity',
  ].flatMap(names => names.split(' ')),
);

function listElements(nodes: readonly unknown[]): XmlElement[] {
  return nodes
    .filter(node => node instanceof XmlElement)
    .flatMap(element => [element, ...listElements(element.children)]);
}

function isElementOrWhitespace(node: unknown): boolean {
  return (
    node instanceof XmlElement ||
    (node instanceof XmlText && node.text.trim() === '')
  );
}

function validateElement(
  element: XmlElement,
  imageKey: string,
  definitionIds: readonly string[],
): string[] {
  if (!SUPPORTED_ELEMENTS.has(element.name)) {
    return ['element is not supported'];
  }
  const causes: string[] = [];
  if (!element.children.every(isElementOrWhitespace)) {
    causes.push('contains text or a comment');
  }
  if (DEFINITION_ELEMENTS.includes(element.name)) {
    const id = element.attributes.id ?? '';
    if (!id.startsWith(imageKey)) {
      causes.push(`id "${id}" does not start with "${imageKey}"`);
    }
    if (definitionIds.indexOf(id) !== definitionIds.lastIndexOf(id)) {
      causes.push(`id "${id}" is defined more than once`);
    }
  }
  for (const [name, value] of Object.entries(element.attributes)) {
    if (!SUPPORTED_ATTRIBUTES.has(name)) {
      causes.push(`attribute ${name} is not supported`);
    } else if (
      /url\(/i.test(value) &&
      !definitionIds.some(id => value === `url(#${id})`)
    ) {
      causes.push(
        `${name}="${value}" names no gradient or clip path of this file`,
      );
    }
  }
  return causes;
}

function validateElements(
  elements: XmlElement[],
  imageKey: string,
): SvgIssue[] {
  const [root] = elements;
  if (root?.name !== 'svg' || root.attributes.viewBox !== VIEW_BOX) {
    return [
      {entry: '', cause: `expected the root <svg viewBox="${VIEW_BOX}">`},
    ];
  }
  const definitionIds = elements
    .filter(({name}) => DEFINITION_ELEMENTS.includes(name))
    .map(({attributes}) => attributes.id ?? '');
  return elements.flatMap(element =>
    validateElement(element, imageKey, definitionIds).map(cause => ({
      entry: `<${element.name}>`,
      cause,
    })),
  );
}

export function validateSvg(svg: string, imageKey: string): SvgIssue[] {
  const byteCount = Buffer.byteLength(svg);
  if (byteCount > MAX_BYTE_COUNT) {
    return [
      {
        entry: '',
        cause: `has ${byteCount} bytes, expected at most ${MAX_BYTE_COUNT}`,
      },
    ];
  }
  try {
    const document = parseXml(svg, {preserveComments: true});
    return validateElements(listElements(document.children), imageKey);
  } catch (error) {
    if (error instanceof XmlError) {
      return [
        {
          entry: `line ${error.line}`,
          cause: `invalid XML: ${error.message.replace(/ \(line .*/s, '')}`,
        },
      ];
    }
    throw error;
  }
}
