import {getErrorCode} from '../../../shared/api';
import {i18n} from '../../../shared/config';

export function describeSignInError(error: Error): string {
  switch (getErrorCode(error)) {
    case null:
      return i18n.t('signIn.errors.unreachable');
    case 'invalid_request':
      return i18n.t('signIn.errors.emailInvalid');
    case 'code_invalid':
      return i18n.t('signIn.errors.codeInvalid');
    case 'code_expired':
      return i18n.t('signIn.errors.codeExpired');
    case 'code_locked':
      return i18n.t('signIn.errors.codeLocked');
    case 'rate_limited':
      return i18n.t('signIn.errors.rateLimited');
    default:
      return i18n.t('signIn.errors.unavailable');
  }
}
