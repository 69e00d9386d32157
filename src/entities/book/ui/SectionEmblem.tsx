import type {FC} from 'react';

import {Logo} from '../../../shared/ui';
import {PillEmblem} from '../../pill';
import type {BookSection} from '../model/bookSection';

interface SectionEmblemProps {
  section: BookSection;
  size: number;
}

export const SectionEmblem: FC<SectionEmblemProps> = ({
  section: {chapter},
  size,
}) =>
  chapter ? (
    <PillEmblem pillId={chapter.pillId} size={size} />
  ) : (
    <Logo width={size * 1.2} />
  );
