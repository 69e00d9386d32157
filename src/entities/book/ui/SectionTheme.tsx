import type {FC, PropsWithChildren} from 'react';

import {AreaTheme} from '../../../shared/ui';
import type {BookSection} from '../model/bookSection';

interface SectionThemeProps extends PropsWithChildren {
  section: BookSection;
}

/** A chapter has its area's tones, and the introduction has the cover's. */
export const SectionTheme: FC<SectionThemeProps> = ({section, children}) => (
  <AreaTheme pillId={section.chapter?.pillId ?? 'purpose'} hasNeutralBackground>
    {children}
  </AreaTheme>
);
