import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { PillButton } from '../../components/buttons/PillButton';
import { MessageView } from '../../components/feedback/MessageView';
import {
  BanIcon,
  CircleAlertIcon,
  ClockIcon,
  UsersIcon,
  XIcon,
} from '../../components/icons/icons';
import { NavigationHeader } from '../../components/layout/NavigationHeader';
import { Screen } from '../../components/layout/Screen';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useDependencies } from '../../hooks/use-dependencies';
import type { RootScreenProps } from '../../navigation/routes';
import { layoutStyles } from '../../themes/layout-styles';
import { SignInProgress } from './SignInProgress';
import { useSignIn } from './use-sign-in';

const FAILURE_APPEARANCES = {
  incomplete: { icon: CircleAlertIcon, tone: 'warning' },
  forbidden: { icon: BanIcon, tone: 'danger' },
  clockSkew: { icon: ClockIcon, tone: 'warning' },
} as const;

export function SignInScreen({ route }: RootScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { SignInBrowser } = useDependencies();
  const { step, ...signIn } = useSignIn(route.params.institutionId);
  const [loadedUrl, setLoadedUrl] = useState<string>();
  useAnnouncement(
    step.name === 'failed' ? t(`signIn.${step.failure}Title`) : undefined,
  );

  return (
    <Screen>
      <NavigationHeader
        title={t('signIn.title')}
        leadingAction={
          step.name === 'browsing' && (
            <IconButton
              icon={XIcon}
              label={t('action.cancel')}
              onPress={signIn.closeBrowser}
            />
          )
        }
      />
      <View style={layoutStyles.fill}>
        {(step.name === 'opening' || step.name === 'finishing') && (
          <SignInProgress label={t(`signIn.${step.name}`)} />
        )}
        {step.name === 'browsing' && (
          <>
            <SignInBrowser
              url={step.transaction.url}
              onNavigate={signIn.handleNavigation}
              onLoadEnd={() => setLoadedUrl(step.transaction.url)}
              onError={signIn.closeBrowser}
            />
            {loadedUrl !== step.transaction.url && (
              <SignInProgress label={t('signIn.opening')} />
            )}
          </>
        )}
        {step.name === 'failed' && (
          <MessageView
            {...FAILURE_APPEARANCES[step.failure]}
            title={t(`signIn.${step.failure}Title`)}
            message={t(`signIn.${step.failure}Message`)}
          >
            <PillButton
              label={t('action.retry')}
              onPress={signIn.openSignInPage}
            />
          </MessageView>
        )}
        {step.name === 'confirmingSwitch' && (
          <ConfirmDialog
            icon={UsersIcon}
            title={t('signIn.switchTitle', {
              name: step.session.userDisplayName,
            })}
            message={t('signIn.switchMessage', { count: step.lostScanCount })}
            confirmLabel={t('signIn.switchConfirm')}
            onConfirm={() => signIn.acceptSession(step.session)}
            onCancel={() => signIn.rejectSession(step.session)}
          />
        )}
      </View>
    </Screen>
  );
}
