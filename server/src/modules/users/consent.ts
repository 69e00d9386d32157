import type {LanguageService} from '../../generation/language-service.ts';
import type {UserRow} from './tables.ts';

export function isConsentRequired(
  user: UserRow,
  languageService: LanguageService | null,
): boolean {
  const hasProviderChanged =
    languageService !== null &&
    user.consentProvider !== languageService.providerName;
  return user.consentConfirmedAt === null || hasProviderChanged;
}

export function canUseLanguageService(
  user: UserRow,
  languageService: LanguageService | null,
): languageService is LanguageService {
  return (
    languageService !== null &&
    user.aiConsent &&
    !isConsentRequired(user, languageService)
  );
}
