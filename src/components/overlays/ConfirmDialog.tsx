import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes/metrics';
import { PillButton } from '../buttons/PillButton';
import type { MessageContent } from '../feedback/message-content';
import { MessageBody } from '../feedback/MessageBody';
import { Overlay } from './Overlay';

interface ConfirmDialogProps extends Omit<MessageContent, 'tone'> {
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before a destructive action. */
export function ConfirmDialog({
  confirmLabel,
  onConfirm,
  onCancel,
  ...content
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <Overlay label={content.title} position="center" onClose={onCancel}>
      <MessageBody {...content} tone="danger" isCompact />
      <View style={styles.buttons}>
        <PillButton
          variant="destructive"
          label={confirmLabel}
          onPress={onConfirm}
        />
        <PillButton
          variant="secondary"
          label={t('action.cancel')}
          onPress={onCancel}
        />
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.sm } });
