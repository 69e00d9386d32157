import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {v4 as createUuid} from 'uuid';

import {
  zReportReason,
  type ContentKind,
  type ContentSource,
  type ReportReason,
  type ReportSubmission,
} from '../../../shared/api';
import {
  BottomSheet,
  Button,
  Icon,
  ScalePressable,
  SettingsGroup,
  SettingsRow,
  sizes,
  spacing,
  Text,
  useShowSnackbar,
  useTheme,
  type IconName,
} from '../../../shared/ui';
import {useEnqueueWrite} from '../../offline-queue';

interface AiSourceLabelProps {
  source: ContentSource;
  contentKind: ContentKind;
  contentId: string;
}

const REASON_ICONS: Record<ReportReason, IconName> = {
  offensive: 'emoticon-sad-outline',
  advice: 'alert-outline',
  inaccurate: 'help-circle-outline',
  other: 'dots-horizontal',
};

/** Labels text from the language service and lets the player report it. Renders nothing for a template. */
export const AiSourceLabel: FC<AiSourceLabelProps> = ({
  source,
  contentKind,
  contentId,
}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const enqueueWrite = useEnqueueWrite();
  const showSnackbar = useShowSnackbar();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const handleClose = (): void => setIsSheetOpen(false);

  const handleReport = (reason: ReportReason): void => {
    const body: ReportSubmission = {contentKind, contentId, reason};
    enqueueWrite({kind: 'report', resourceId: createUuid(), body});
    handleClose();
    showSnackbar(t('report.thanks'));
  };

  if (source !== 'ai') {
    return null;
  }
  return (
    <>
      <ScalePressable
        aria-label={`${t('report.aiLabel')}, ${t('report.open')}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.label}>
        <Icon name="feather" size={16} color={colors.secondaryText} />
        <Text variant="small" color="secondaryText" style={styles.text}>
          {t('report.aiLabel')} ·{' '}
          <Text variant="smallLabel" color="secondaryText" style={styles.link}>
            {t('report.open')}
          </Text>
        </Text>
      </ScalePressable>
      {isSheetOpen && (
        <BottomSheet
          title={t('report.title')}
          message={t('report.message')}
          onClose={handleClose}>
          <SettingsGroup>
            {zReportReason.options.map(reason => (
              <SettingsRow
                key={reason}
                icon={REASON_ICONS[reason]}
                label={t(`report.reasons.${reason}`)}
                onPress={() => handleReport(reason)}
              />
            ))}
          </SettingsGroup>
          <Button
            label={t('common.cancel')}
            appearance="link"
            onPress={handleClose}
          />
        </BottomSheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  label: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  text: {flexShrink: 1},
  link: {textDecorationLine: 'underline'},
});
