import {expect, it} from 'vitest';
import {createFixtureContent} from '../../../test/fixture-content.ts';
import {addDays} from '../../calendar/local-date.ts';
import type {Choice, PillId} from '../../content/index.ts';
import {selectDailyTopic, type PillResult} from './topic.ts';

function createResult(pillId: PillId): PillResult {
  const tagPairs: Choice['traits'][] = [
    ['steady', 'bold'],
    ['bold', 'tender'],
    ['tender', 'steady'],
  ];
  return {
    pillId,
    traits: ['steady', 'bold', 'tender'],
    choices: tagPairs.map((traits, index) => ({
      id: `choice-${index}`,
      label: `${pillId} ${traits.join(' ')}`,
      traits,
      interpretation: '',
      recollection: '',
    })),
  };
}

function selectTopics(results: PillResult[], dayCount: number) {
  const {capsules} = createFixtureContent().templates;
  const recentTemplateIds: string[] = [];
  return Array.from({length: dayCount}, (_, dayIndex) => {
    const topic = selectDailyTopic(
      capsules,
      {results, recentTemplateIds},
      addDays('2027-01-04', dayIndex),
    );
    recentTemplateIds.unshift(topic.template.id);
    return topic;
  });
}

it('changes the pill and the choice from day to day', () => {
  const topics = selectTopics([createResult('love'), createResult('mind')], 7);

  expect(topics.map(topic => topic.templateBasis?.choiceLabel)).toEqual([
    'love steady bold',
    'mind bold tender',
    'love tender steady',
    'mind steady bold',
    'love bold tender',
    'mind tender steady',
    'love tender steady',
  ]);
});

it('attributes no choice to a general template', () => {
  expect(selectTopics([createResult('love')], 73).at(-1)).toMatchObject({
    template: {id: 'general-01'},
    templateBasis: null,
  });
});

it('still gives the language service a choice on a general template’s date', () => {
  expect(
    selectTopics([createResult('love')], 73).at(-1)?.writerBasis?.pillId,
  ).toBe('love');
});
