import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { MessageView } from '../../components/feedback/MessageView';
import { LockIcon } from '../../components/icons/icons';
import { Screen } from '../../components/layout/Screen';
import { useStoreDispatch } from '../../redux/store-hooks';
import { restoreAndProcessQueue } from '../../redux/thunks/lifecycle';

export function StorageErrorScreen() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  return (
    <Screen>
      <MessageView
        icon={LockIcon}
        tone="warning"
        title={t('startup.storageTitle')}
        message={t('startup.storageMessage')}
      >
        <PillButton
          label={t('action.retry')}
          onPress={() => dispatch(restoreAndProcessQueue())}
        />
      </MessageView>
    </Screen>
  );
}
