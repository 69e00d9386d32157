import {Children, type FC, type PropsWithChildren} from 'react';
import {View} from 'react-native';

import {useIsTextLarge} from '../../../shared/ui';
import {useHomeStyles} from '../styles';

/** Two columns, or one when the system text size leaves a tile too narrow for its title. */
export const TileGrid: FC<PropsWithChildren> = ({children}) => {
  const styles = useHomeStyles();
  const hasTwoColumns = !useIsTextLarge();

  return (
    <View style={styles.grid}>
      {Children.map(children, tile => (
        <View style={[styles.gridCell, hasTwoColumns && styles.halfGridCell]}>
          {tile}
        </View>
      ))}
    </View>
  );
};
