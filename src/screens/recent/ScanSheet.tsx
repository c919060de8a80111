import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '../../components/buttons/PillButton';
import { TextButton } from '../../components/buttons/TextButton';
import { describeLookup } from '../../components/feedback/message-content';
import { MessageBody } from '../../components/feedback/MessageBody';
import { Overlay } from '../../components/overlays/Overlay';
import { Caption } from '../../components/text/Caption';
import { useOpenNumberSearch } from '../../hooks/use-open-number-search';
import { useRootNavigation } from '../../hooks/use-root-navigation';
import { useSession } from '../../hooks/use-session';
import { getLookupStatus } from '../../services/queue/lookup-status';
import type { UnresolvedScanRecord } from '../../services/storage/stored-schemas';
import { layoutStyles } from '../../themes/layout-styles';
import { spacing } from '../../themes/metrics';
import { useScanActions } from './use-scan-actions';

interface ScanSheetProps {
  record: UnresolvedScanRecord;
  onClose(): void;
}

/** Explains why `record` has no resident, and offers its actions. */
export function ScanSheet({ record, onClose }: ScanSheetProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const openNumberSearch = useOpenNumberSearch();
  const { institution, isExpired } = useSession();
  const { retryScan, toggleFlag, deleteScan } = useScanActions(record);
  const status = getLookupStatus(record, isExpired);
  const content = describeLookup(t, status);

  const mainActions = {
    queued: retryScan,
    serverUnavailable: retryScan,
    attemptsExhausted: retryScan,
    signInRequired: () =>
      navigation.navigate('SignIn', { institutionId: institution.id }),
    notFound: openNumberSearch,
  };

  function closeAndRun(action: () => unknown) {
    onClose();
    action();
  }

  return (
    <Overlay label={content.title} position="bottom" onClose={onClose}>
      <Caption isBold isCentered>
        {t('lookup.studentNumber', { studentNumber: record.studentNumber })}
      </Caption>
      <MessageBody {...content} isCompact />
      <View style={styles.buttons}>
        {status !== 'forbidden' && (
          <PillButton
            label={t(`lookup.${status}.action`)}
            onPress={() => closeAndRun(mainActions[status])}
          />
        )}
        <View style={styles.buttonRow}>
          <View style={layoutStyles.fill}>
            <PillButton
              variant="secondary"
              label={t(record.flagged ? 'action.unflag' : 'action.flag')}
              onPress={() => closeAndRun(toggleFlag)}
            />
          </View>
          <View style={layoutStyles.fill}>
            <PillButton
              variant="secondary"
              label={t('action.delete')}
              onPress={deleteScan}
            />
          </View>
        </View>
        <TextButton label={t('action.close')} onPress={onClose} />
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
  buttonRow: { flexDirection: 'row', gap: spacing.sm },
});
