import {useState} from 'react';

import type {BookSection} from '../../../entities/book';

type AudibleSection = BookSection & {audioUrl: string};

interface Narration {
  /** Undefined while nothing plays, and once that section is locked. */
  narratedSection: AudibleSection | undefined;
  nextSection: AudibleSection | undefined;
  /** Starts at the given section or the next that has audio, else at the first. */
  startNarration: (sectionId: string) => void;
  stopNarration: () => void;
}

function hasAudio(section: BookSection): section is AudibleSection {
  return section.audioUrl !== null;
}

function findStartSection(
  sections: BookSection[],
  sectionId: string,
): AudibleSection | undefined {
  const index = sections.findIndex(({id}) => id === sectionId);
  return sections.slice(index).find(hasAudio) ?? sections.find(hasAudio);
}

export function useNarration(
  sections: BookSection[],
  initialSectionId: string | undefined,
): Narration {
  const [narratedId, setNarratedId] = useState(
    () => initialSectionId && findStartSection(sections, initialSectionId)?.id,
  );
  const audibleSections = sections.filter(hasAudio);
  const narratedIndex = audibleSections.findIndex(({id}) => id === narratedId);

  return {
    narratedSection: audibleSections[narratedIndex],
    nextSection:
      narratedIndex === -1 ? undefined : audibleSections[narratedIndex + 1],
    startNarration: sectionId =>
      setNarratedId(findStartSection(sections, sectionId)?.id),
    stopNarration: () => setNarratedId(undefined),
  };
}
