import type {Trait} from '../../../shared/api';
import {i18n} from '../../../shared/config';

export function formatTraits(
  traits: Trait[],
  separator: string = ' · ',
): string {
  return traits.map(trait => i18n.t(`traits.${trait}`)).join(separator);
}
