import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Home} from '../../../shared/api';
import {useRootNavigation} from '../../../shared/routes';
import {
  areaTones,
  defineStyles,
  NavigationRow,
  palette,
  radii,
} from '../../../shared/ui';

interface SummaryTileProps {
  home: Home;
}

export const SummaryTile: FC<SummaryTileProps> = ({home: {pills}}) => {
  const {t} = useTranslation();
  const styles = useSummaryTileStyles();
  const navigation = useRootNavigation();
  const completedCount = pills.filter(pill => pill.newestResult).length;

  return (
    <NavigationRow
      leading={
        <View style={styles.thumbnail}>
          {pills.map(({id, newestResult}) => (
            <View
              key={id}
              style={[
                styles.cell,
                newestResult && {backgroundColor: areaTones[id].main},
              ]}
            />
          ))}
        </View>
      }
      title={t('book.summary.title')}
      description={
        completedCount === 0
          ? t('book.summary.emptyProgress')
          : t('book.summary.progress', {
              completedCount,
              totalCount: pills.length,
            })
      }
      onPress={() => navigation.navigate('SummaryCard')}
    />
  );
};

const useSummaryTileStyles = defineStyles(({colors}) => ({
  thumbnail: {
    width: 50,
    height: 72,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: radii.chip,
    backgroundColor: colors.inkSurface,
  },
  cell: {
    width: 17,
    height: 11,
    borderRadius: 3,
    backgroundColor: palette.creamOverlay,
  },
}));
