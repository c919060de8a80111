import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { MessageView } from '../../components/feedback/MessageView';
import { CircleAlertIcon } from '../../components/icons/icons';
import { Screen } from '../../components/layout/Screen';
import { useDependencies } from '../../hooks/use-dependencies';

export function CrashScreen({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  const { display } = useDependencies();

  // A crash in the first render leaves the splash screen up.
  useEffect(() => {
    display.hideSplashScreen();
  }, [display]);

  return (
    <Screen>
      <MessageView
        icon={CircleAlertIcon}
        tone="danger"
        title={t('startup.crashTitle')}
        message={t('startup.crashMessage')}
      >
        <PillButton label={t('action.retry')} onPress={onRetry} />
      </MessageView>
    </Screen>
  );
}
