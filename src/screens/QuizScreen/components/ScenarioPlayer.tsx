import {useEffect, useRef, type ComponentRef, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AccessibilityInfo,
  StyleSheet,
  View,
  type ScrollView,
} from 'react-native';

import {SceneImage} from '../../../entities/pill';
import {
  createDraft,
  useDraftEditor,
  usePillDrafts,
} from '../../../features/quiz-draft';
import type {PillId, QuestionSet} from '../../../shared/api';
import {useRootNavigation} from '../../../shared/routes';
import {
  Button,
  FadeIn,
  Screen,
  ScreenHeader,
  SegmentedProgress,
  spacing,
  Text,
  useIsCompactWindow,
} from '../../../shared/ui';
import {useQuizStyles} from '../styles';
import {ChoiceRow} from './ChoiceRow';

interface ScenarioPlayerProps {
  pillId: PillId;
  set: QuestionSet;
}

export const ScenarioPlayer: FC<ScenarioPlayerProps> = ({pillId, set}) => {
  const {t} = useTranslation();
  const styles = useQuizStyles();
  const navigation = useRootNavigation();
  const isCompact = useIsCompactWindow();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const storedDraft = usePillDrafts(pillId).find(
    ({setIndex}) => setIndex === set.index,
  );
  const {draft, selectChoice, confirmChoice} = useDraftEditor(
    () => storedDraft ?? createDraft(pillId, set),
    attemptId => navigation.replace('Generating', {pillId, attemptId}),
  );

  const {questions, questionIndex} = draft;
  const question = questions[questionIndex];
  const position = questionIndex + 1;
  const selectedChoiceId = draft.answers.at(questionIndex)?.choiceId;
  // The previous scene stays beneath the current one, which fades in over it.
  const visibleScenes = questions.slice(
    Math.max(questionIndex - 1, 0),
    position,
  );

  useEffect(() => {
    scrollRef.current?.scrollTo({y: 0, animated: false});
    // On a small window the last choice can start out of view.
    scrollRef.current?.flashScrollIndicators();
    AccessibilityInfo.announceForAccessibility(question.scenario);
  }, [question]);

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <ScreenHeader
          dismissal="close"
          trailing={
            <Text
              variant="smallLabel"
              color="onContainer"
              style={styles.counter}>
              {t('quiz.counter', {position, questionCount: questions.length})}
            </Text>
          }>
          <SegmentedProgress
            label={t('quiz.progress')}
            filledCount={position}
            segmentCount={questions.length}
          />
        </ScreenHeader>
      }
      footer={
        <Button
          label={t(position === questions.length ? 'quiz.finish' : 'quiz.next')}
          isDisabled={selectedChoiceId === undefined}
          onPress={confirmChoice}
        />
      }>
      <View style={styles.scene}>
        {visibleScenes.map(({id, imageKey}) => (
          <FadeIn key={id} style={StyleSheet.absoluteFill}>
            <SceneImage pillId={pillId} imageKey={imageKey} />
          </FadeIn>
        ))}
      </View>
      <FadeIn
        key={question.id}
        initialOffsetY={spacing.sm}
        style={styles.question}>
        <Text
          role="heading"
          variant="subtitle"
          color="onContainer"
          style={isCompact ? styles.compactScenario : styles.scenario}>
          {question.scenario}
        </Text>
        <View
          role="radiogroup"
          aria-label={t('quiz.choices')}
          style={styles.choices}>
          {question.choices.map(({id, label}) => (
            <ChoiceRow
              key={id}
              label={label}
              isSelected={id === selectedChoiceId}
              onSelect={() => selectChoice(id)}
            />
          ))}
        </View>
      </FadeIn>
    </Screen>
  );
};
