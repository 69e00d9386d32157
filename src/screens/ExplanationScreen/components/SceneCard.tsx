import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ChoiceQuote, formatTraits} from '../../../entities/attempt';
import {SceneImage} from '../../../entities/pill';
import type {PillId, SceneExplanation} from '../../../shared/api';
import {Card, Text} from '../../../shared/ui';
import {useExplanationStyles} from '../styles';

interface SceneCardProps {
  pillId: PillId;
  scene: SceneExplanation;
}

export const SceneCard: FC<SceneCardProps> = ({pillId, scene}) => {
  const {t} = useTranslation();
  const styles = useExplanationStyles();

  return (
    <Card style={styles.sceneCard}>
      <View style={styles.scenePicture}>
        <SceneImage pillId={pillId} imageKey={scene.imageKey} />
      </View>
      <Text variant="subtitle">{scene.scenario}</Text>
      <ChoiceQuote choiceLabel={scene.choiceLabel} />
      {(['symbolism', 'interpretation'] as const).map(field => (
        <View key={field}>
          <Text variant="caption" color="primary">
            {t(`result.explanation.${field}`)}
          </Text>
          <Text variant="readingSmall">{scene[field]}</Text>
        </View>
      ))}
      <Text variant="smallLabel" color="secondaryText">
        {formatTraits(scene.traits)}
      </Text>
    </Card>
  );
};
