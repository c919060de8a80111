import { getDisplayName, type Resident } from '@foyer/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '../../components/buttons/PillButton';
import { Avatar } from '../../components/images/Avatar';
import { StackScreen } from '../../components/layout/StackScreen';
import { ThemedText } from '../../components/text/ThemedText';
import { useDependencies } from '../../hooks/use-dependencies';
import { useResidentPhoto } from '../../hooks/use-resident-photo';
import { formatResidentName } from '../../i18n/resident-labels';
import type { RootScreenProps } from '../../navigation/routes';
import { layoutStyles } from '../../themes/layout-styles';
import { sizes, spacing } from '../../themes/metrics';
import { ResidentQueryView } from './ResidentQueryView';

function EnlargedPhoto({ resident }: { resident: Resident }) {
  const { t } = useTranslation();
  const { RemoteImage } = useDependencies();
  const { photo } = useResidentPhoto(resident, 'full');
  const name = formatResidentName(t, resident);
  return (
    <>
      {photo ? (
        <View
          accessible
          role="img"
          aria-label={t('resident.photoLabel', { name })}
          style={layoutStyles.fill}
        >
          <RemoteImage contentFit="contain" {...photo} />
        </View>
      ) : (
        <View style={styles.placeholder}>
          <Avatar name={getDisplayName(resident)} size={sizes.portrait} />
        </View>
      )}
      <ThemedText
        variant="title"
        isCentered
        numberOfLines={2}
        style={styles.name}
      >
        {name}
      </ThemedText>
    </>
  );
}

export function ResidentPhotoScreen({
  navigation,
  route,
}: RootScreenProps<'ResidentPhoto'>) {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('resident.photo')}>
      <ResidentQueryView entryId={route.params.entryId}>
        {resident => <EnlargedPhoto resident={resident} />}
      </ResidentQueryView>
      <View style={layoutStyles.footer}>
        <PillButton
          variant="secondary"
          label={t('action.close')}
          onPress={() => navigation.goBack()}
        />
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  name: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
