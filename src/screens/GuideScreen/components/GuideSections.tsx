import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ChoiceQuote} from '../../../entities/attempt';
import {AiSourceLabel} from '../../../features/content-report';
import type {Guide} from '../../../shared/api';
import {Card, Text} from '../../../shared/ui';
import {useGuideStyles} from '../styles';
import {SectionHeading} from './SectionHeading';

interface GuideSectionsProps {
  guide: Guide;
}

export const GuideSections: FC<GuideSectionsProps> = ({guide}) => {
  const {t} = useTranslation();
  const styles = useGuideStyles();

  return (
    <>
      <SectionHeading icon="star-four-points" title={t('guide.strengths')} />
      {guide.strengthEvidence.map(({trait, choiceLabel}, index) => (
        <Card key={trait}>
          <Text variant="caption" color="primary" style={styles.traitCaption}>
            {t(`traits.${trait}`)}
          </Text>
          <Text variant="readingSmall">{guide.strengths[index]}</Text>
          <ChoiceQuote choiceLabel={choiceLabel} />
        </Card>
      ))}

      <SectionHeading
        icon="moon-waning-crescent"
        title={t('guide.blindSpots')}
      />
      {guide.blindSpots.map((blindSpot, index) => (
        <Card key={index}>
          <Text variant="readingSmall">{blindSpot}</Text>
        </Card>
      ))}

      <SectionHeading icon="sprout" title={t('guide.tryThisMonth')} />
      <Card style={styles.invitation}>
        <Text variant="readingSmall" color="onContainer">
          {guide.tryThisMonth}
        </Text>
      </Card>

      <SectionHeading icon="tea" title={t('guide.questions')} />
      <Card>
        {guide.questions.map((question, index) => (
          <View key={index} style={styles.questionRow}>
            <Text variant="title" color="primary" style={styles.questionNumber}>
              {index + 1}
            </Text>
            <Text variant="readingItalic" style={styles.questionText}>
              {question}
            </Text>
          </View>
        ))}
      </Card>

      <AiSourceLabel
        source={guide.source}
        contentKind="guide"
        contentId={guide.id}
      />
      <Text variant="small" color="secondaryText" isCentered>
        {t('common.notAdvice')}
      </Text>
    </>
  );
};
