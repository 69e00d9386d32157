import {i18n} from '../../../shared/config';

export function describeWriter(provider: string | null): string {
  return provider === null
    ? i18n.t('consent.messageWithoutProvider')
    : i18n.t('consent.messageWithProvider', {provider});
}
