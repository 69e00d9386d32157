import {Children, Fragment, type FC, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';

import {Card} from './Card';
import {Text} from './Text';
import {spacing} from './theme';

interface SettingsGroupProps extends PropsWithChildren {
  caption?: string;
}

export const SettingsGroup: FC<SettingsGroupProps> = ({caption, children}) => (
  <View>
    {caption !== undefined && (
      <Text
        role="heading"
        variant="caption"
        color="secondaryText"
        style={styles.caption}>
        {caption}
      </Text>
    )}
    <Card style={styles.card}>
      {Children.map(children, (row, index) =>
        row ? (
          <Fragment>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ) : null,
      )}
    </Card>
  </View>
);

const styles = StyleSheet.create({
  caption: {
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    marginLeft: spacing.xxs,
  },
  card: {padding: 0, gap: 0},
});
