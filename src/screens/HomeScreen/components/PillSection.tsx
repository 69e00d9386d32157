import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {SETS_PER_PILL} from '../../../entities/pill';
import type {PillProgress} from '../../../shared/api';
import {AreaTheme, Text} from '../../../shared/ui';
import {useHomeStyles} from '../styles';
import {PillTile} from './PillTile';
import {TileGrid} from './TileGrid';

interface PillSectionProps {
  pills: PillProgress[];
}

export const PillSection: FC<PillSectionProps> = ({pills}) => {
  const {t} = useTranslation();
  const styles = useHomeStyles();
  const completedCount = pills.reduce(
    (sum, pill) => sum + pill.completedSetCount,
    0,
  );

  return (
    <>
      <View style={styles.sectionHeading}>
        <Text role="heading" variant="title">
          {t('home.pillsTitle')}
        </Text>
        <Text variant="small" color="secondaryText">
          {t('home.setTotal', {
            completedCount,
            totalCount: pills.length * SETS_PER_PILL,
          })}
        </Text>
      </View>
      {completedCount === 0 && (
        <Text variant="small" color="secondaryText" style={styles.sectionHint}>
          {t('home.firstPillHint')}
        </Text>
      )}
      <TileGrid>
        {pills.map(progress => (
          <AreaTheme key={progress.id} pillId={progress.id}>
            <PillTile progress={progress} />
          </AreaTheme>
        ))}
      </TileGrid>
    </>
  );
};
