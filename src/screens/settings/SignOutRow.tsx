import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/icons/Icon';
import { LogOutIcon } from '../../components/icons/icons';
import { ListRow } from '../../components/lists/ListRow';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { selectScanCount } from '../../redux/slices/scans-slice';
import { useStoreDispatch, useStoreSelector } from '../../redux/store-hooks';
import { signOut } from '../../redux/thunks/authentication';

export function SignOutRow() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const scanCount = useStoreSelector(selectScanCount);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        title={t('settings.signOut')}
        titleColor="danger"
        leading={<Icon icon={LogOutIcon} color="danger" />}
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          icon={LogOutIcon}
          title={t('settings.signOutTitle')}
          message={t('settings.signOutMessage', { count: scanCount })}
          confirmLabel={t('settings.signOut')}
          onConfirm={() => dispatch(signOut())}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
