import {Children, type FC, type PropsWithChildren} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {useHomeStyles} from '../styles';

const MIN_TWO_COLUMN_WIDTH = 280;

/** Two columns, or one when the system text size leaves a tile too narrow for its title. */
export const TileGrid: FC<PropsWithChildren> = ({children}) => {
  const styles = useHomeStyles();
  const {width, fontScale} = useWindowDimensions();
  const hasTwoColumns = width / fontScale >= MIN_TWO_COLUMN_WIDTH;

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
