import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { MessageView } from '../../components/feedback/MessageView';
import { SessionBanner } from '../../components/feedback/SessionBanner';
import { CameraIcon, CameraOffIcon } from '../../components/icons/icons';
import { Screen } from '../../components/layout/Screen';

const APPEARANCES = {
  undetermined: { icon: CameraIcon, tone: 'success' },
  denied: { icon: CameraOffIcon, tone: 'success' },
  failed: { icon: CameraOffIcon, tone: 'danger' },
} as const;

interface CameraUnavailableViewProps {
  reason: keyof typeof APPEARANCES;
  onRecover(): void;
  onSearchManually(): void;
}

export function CameraUnavailableView({
  reason,
  onRecover,
  onSearchManually,
}: CameraUnavailableViewProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <SessionBanner />
      <MessageView
        {...APPEARANCES[reason]}
        title={t(`camera.${reason}.title`)}
        message={t(`camera.${reason}.message`)}
      >
        <PillButton label={t(`camera.${reason}.action`)} onPress={onRecover} />
        <PillButton
          variant="secondary"
          label={t('action.searchManually')}
          onPress={onSearchManually}
        />
      </MessageView>
    </Screen>
  );
}
