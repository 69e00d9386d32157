import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  BottomSheet,
  Card,
  Icon,
  IconButton,
  ScalePressable,
  SegmentedProgress,
  Text,
  type IconName,
} from '../../../shared/ui';
import {
  PAGE_THEMES,
  type ReaderPreferences,
} from '../hooks/useReaderPreferences';
import {useReaderStyles} from '../styles';

interface AppearanceSheetProps {
  preferences: ReaderPreferences;
  onChange: (preferences: ReaderPreferences) => void;
  onClose: () => void;
}

const FONT_SIZES = [14, 16, 18, 20, 23, 27];

const THEME_ICONS: Record<ReaderPreferences['pageTheme'], IconName> = {
  system: 'circle-half-full',
  light: 'white-balance-sunny',
  dark: 'weather-night',
};

export const AppearanceSheet: FC<AppearanceSheetProps> = ({
  preferences,
  onChange,
  onClose,
}) => {
  const {t} = useTranslation();
  const styles = useReaderStyles();
  const sizeIndex = FONT_SIZES.indexOf(preferences.fontSize);

  const selectSize = (index: number): void =>
    onChange({
      ...preferences,
      fontSize: FONT_SIZES[index] ?? preferences.fontSize,
    });

  return (
    <BottomSheet title={t('book.reader.appearance')} onClose={onClose}>
      <Card style={styles.sizeControl}>
        <IconButton
          icon="format-font-size-decrease"
          label={t('book.reader.smallerText')}
          onPress={() => selectSize(sizeIndex - 1)}
        />
        <SegmentedProgress
          label={t('book.reader.textSize', {
            step: sizeIndex + 1,
            stepCount: FONT_SIZES.length,
          })}
          filledCount={sizeIndex + 1}
          segmentCount={FONT_SIZES.length}
          style={styles.sizeSteps}
        />
        <IconButton
          icon="format-font-size-increase"
          label={t('book.reader.largerText')}
          onPress={() => selectSize(sizeIndex + 1)}
        />
      </Card>
      <View
        role="radiogroup"
        aria-label={t('book.reader.pageTheme')}
        style={styles.themeOptions}>
        {PAGE_THEMES.map(pageTheme => (
          <ScalePressable
            key={pageTheme}
            role="radio"
            aria-checked={pageTheme === preferences.pageTheme}
            onPress={() => onChange({...preferences, pageTheme})}
            style={[
              styles.themeOption,
              pageTheme === preferences.pageTheme && styles.selectedThemeOption,
            ]}>
            <Icon name={THEME_ICONS[pageTheme]} />
            <Text variant="smallLabel">
              {t(`book.reader.pageThemes.${pageTheme}`)}
            </Text>
          </ScalePressable>
        ))}
      </View>
    </BottomSheet>
  );
};
