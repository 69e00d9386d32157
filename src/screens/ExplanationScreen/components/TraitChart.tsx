import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import type {TraitScore} from '../../../shared/api';
import {Card, MAX_FONT_SCALE, Text} from '../../../shared/ui';
import {useExplanationStyles} from '../styles';

interface TraitChartProps {
  /** In rank order. */
  traitScores: TraitScore[];
}

const TOP_TRAIT_COUNT = 3;
const LABEL_WIDTH = 92;

export const TraitChart: FC<TraitChartProps> = ({traitScores}) => {
  const {t} = useTranslation();
  const styles = useExplanationStyles();
  const {fontScale} = useWindowDimensions();
  const maxScore = traitScores[0].score;

  return (
    <Card style={styles.chart}>
      {traitScores.map(({trait, score}, rankIndex) => {
        const label = t(`traits.${trait}`);
        const isTopTrait = rankIndex < TOP_TRAIT_COUNT;
        return (
          <View
            key={trait}
            accessible
            role="img"
            aria-label={t('result.explanation.traitScore', {
              trait: label,
              score,
            })}
            style={styles.chartRow}>
            <Text
              variant={isTopTrait ? 'smallLabel' : 'small'}
              color={isTopTrait ? 'text' : 'secondaryText'}
              style={{
                width: LABEL_WIDTH * Math.min(fontScale, MAX_FONT_SCALE),
              }}>
              {label}
            </Text>
            <View
              style={[
                styles.bar,
                isTopTrait && styles.topBar,
                {flexGrow: score},
              ]}
            />
            <Text variant="small" color="secondaryText">
              {score}
            </Text>
            <View style={{flexGrow: maxScore - score}} />
          </View>
        );
      })}
      <Text variant="small" color="secondaryText" style={styles.chartNote}>
        {t('result.explanation.scoringNote')}
      </Text>
    </Card>
  );
};
