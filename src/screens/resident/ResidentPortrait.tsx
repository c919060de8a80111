import { getDisplayName, type Resident } from '@foyer/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { Touchable } from '../../components/buttons/Touchable';
import { RetryIcon } from '../../components/icons/icons';
import { Avatar } from '../../components/images/Avatar';
import { useDependencies } from '../../hooks/use-dependencies';
import { useIsShortScreen } from '../../hooks/use-is-short-screen';
import { useResidentPhoto } from '../../hooks/use-resident-photo';
import { useRootNavigation } from '../../hooks/use-root-navigation';
import { radii, sizes } from '../../themes/metrics';

export function ResidentPortrait({ resident }: { resident: Resident }) {
  const { t } = useTranslation();
  const { RemoteImage } = useDependencies();
  const navigation = useRootNavigation();
  const { photo, hasFailed, reloadPhoto } = useResidentPhoto(resident, 'full');
  const size = useIsShortScreen() ? sizes.portraitSmall : sizes.portrait;

  return (
    <View>
      <Avatar
        name={getDisplayName(resident)}
        size={size}
        borderRadius={radii.photo}
      />
      {photo && (
        <Touchable
          aria-label={t('resident.enlargePhoto')}
          onPress={() =>
            navigation.navigate('ResidentPhoto', { entryId: resident.entryId })
          }
          style={[StyleSheet.absoluteFill, styles.photo]}
        >
          <RemoteImage key={photo.url} contentFit="cover" {...photo} />
        </Touchable>
      )}
      {hasFailed && (
        <View style={styles.reload}>
          <IconButton
            icon={RetryIcon}
            label={t('resident.reloadPhoto')}
            onPress={reloadPhoto}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: radii.photo },
  reload: { position: 'absolute', end: 0, bottom: 0 },
});
