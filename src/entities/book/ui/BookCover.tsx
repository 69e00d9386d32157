import moment from 'moment';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {Text, View, type TextStyle} from 'react-native';

import {areaTones, fontFamilies, Logo, palette} from '../../../shared/ui';

interface BookCoverProps {
  height: number;
  /** When the first chapter's pill was completed. */
  startedAt?: string;
}

export const COVER_ASPECT_RATIO = 0.72;

const GRID_HEIGHT = 250;

export const BookCover: FC<BookCoverProps> = ({height, startedAt}) => {
  const {t} = useTranslation();
  const scale = height / GRID_HEIGHT;
  const styles = getCoverStyles(scale);

  return (
    <View style={styles.cover}>
      <View style={styles.spine} />
      <View style={styles.frame}>
        <Logo width={112 * scale} />
        <Text allowFontScaling={false} style={styles.title}>
          {t('book.coverTitle')}
        </Text>
        {startedAt !== undefined && (
          <Text allowFontScaling={false} style={styles.date}>
            {t('book.coverDate', {
              month: moment(startedAt).format('MMMM YYYY'),
            })}
          </Text>
        )}
      </View>
    </View>
  );
};

function getCoverStyles(
  scale: number,
): Record<'cover' | 'spine' | 'frame' | 'title' | 'date', TextStyle> {
  const pageEdges = `${4 * scale}px ${4 * scale}px 0 ${areaTones.money.tint}`;
  const shadow = `${3 * scale}px ${10 * scale}px ${20 * scale}px ${palette.ink}59`;
  return {
    cover: {
      width: GRID_HEIGHT * COVER_ASPECT_RATIO * scale,
      height: GRID_HEIGHT * scale,
      flexDirection: 'row',
      borderRadius: 4 * scale,
      borderTopRightRadius: 14 * scale,
      borderBottomRightRadius: 14 * scale,
      backgroundColor: areaTones.purpose.dark,
      boxShadow: `${pageEdges}, ${shadow}`,
    },
    spine: {
      width: 11 * scale,
      borderTopLeftRadius: 4 * scale,
      borderBottomLeftRadius: 4 * scale,
      borderRightWidth: 2 * scale,
      borderColor: palette.creamOverlay,
      backgroundColor: `${palette.ink}80`,
    },
    frame: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 13 * scale,
      margin: 7 * scale,
      borderRadius: 2 * scale,
      borderTopRightRadius: 8 * scale,
      borderBottomRightRadius: 8 * scale,
      borderWidth: 1,
      borderColor: `${palette.accent}59`,
    },
    title: {
      fontFamily: fontFamilies.heading,
      fontSize: 23 * scale,
      lineHeight: 27 * scale,
      textAlign: 'center',
      color: palette.cream,
    },
    date: {
      fontFamily: fontFamilies.semiBold,
      fontSize: 9 * scale,
      letterSpacing: 0.9 * scale,
      textAlign: 'center',
      textTransform: 'uppercase',
      color: palette.accent,
    },
  };
}
