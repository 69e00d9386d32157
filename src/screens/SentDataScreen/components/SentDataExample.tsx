import type {FC} from 'react';
import {useTranslation} from 'react-i18next';

import {useExplanationQuery} from '../../../entities/attempt';
import type {PillId, SetResult} from '../../../shared/api';
import {SettingsGroup, SettingsRow} from '../../../shared/ui';

interface SentDataExampleProps {
  pillId: PillId;
  result: SetResult;
}

/** The values that the language service receives for one of the player's own cards. */
export const SentDataExample: FC<SentDataExampleProps> = ({pillId, result}) => {
  const {t} = useTranslation();
  const scenes = useExplanationQuery(result.attemptId).data?.scenes;

  if (!scenes) {
    return null;
  }
  return (
    <SettingsGroup caption={t('settings.sentData.exampleCaption')}>
      <SettingsRow
        icon="card-text-outline"
        label={t('settings.sentData.kind')}
        description={t('settings.sentData.kindValue')}
      />
      <SettingsRow
        icon="shape-outline"
        label={t('settings.sentData.pill')}
        description={pillId}
      />
      <SettingsRow
        icon="tag-multiple-outline"
        label={t('settings.sentData.traits')}
        description={result.traits.join(', ')}
      />
      <SettingsRow
        icon="format-list-checks"
        label={t('settings.sentData.choices')}
        description={scenes
          .map(({choiceLabel}) => t('result.quotedChoice', {choiceLabel}))
          .join('\n')}
      />
    </SettingsGroup>
  );
};
