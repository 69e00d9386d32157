import {describe, expect, it} from 'vitest';
import {createFixtureContent} from '../../../test/fixture-content.ts';
import type {Trait} from '../traits.ts';
import {selectDailyEntry} from './select-daily-entry.ts';

const {capsules} = createFixtureContent().templates;

function selectEntryIds(traits: Trait[], dayCount: number) {
  const entryIds: string[] = [];
  while (entryIds.length < dayCount) {
    entryIds.push(selectDailyEntry(capsules, traits, entryIds.toReversed()).id);
  }
  return entryIds;
}

describe('selectDailyEntry', () => {
  it('starts with the general entries before any quiz', () => {
    expect(selectEntryIds([], 2)).toEqual(['general-01', 'general-02']);
  });

  it('rotates through the three strongest traits', () => {
    expect(selectEntryIds(['tender', 'bold', 'playful', 'steady'], 4)).toEqual([
      'tender-01',
      'bold-01',
      'playful-01',
      'tender-02',
    ]);
  });

  it('continues with the general entries after the strongest traits', () => {
    expect(selectEntryIds(['tender', 'bold', 'playful'], 73).slice(-2)).toEqual(
      ['playful-24', 'general-01'],
    );
  });

  it('continues with the other traits after the general entries', () => {
    expect(selectEntryIds(['tender', 'bold', 'playful'], 98).slice(-3)).toEqual(
      ['general-24', 'steady-01', 'curious-01'],
    );
  });

  it('skips an entry that was used under earlier traits', () => {
    expect(
      selectDailyEntry(
        capsules,
        ['bold', 'steady', 'curious'],
        ['bold-01', 'tender-01'],
      ).id,
    ).toBe('steady-01');
  });

  it('reuses the least recent entry once all are recent', () => {
    expect(selectEntryIds([], 218).slice(-2)).toEqual([
      'general-01',
      'general-02',
    ]);
  });
});
