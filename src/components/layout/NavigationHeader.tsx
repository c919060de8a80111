import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../../themes/layout-styles';
import { sizes, spacing } from '../../themes/metrics';
import { IconButton } from '../buttons/IconButton';
import { ChevronLeftIcon } from '../icons/icons';
import { ThemedText } from '../text/ThemedText';

interface NavigationHeaderProps {
  title: string;
  /** Replaces the back button. */
  leadingAction?: ReactNode;
  action?: ReactNode;
}

export function NavigationHeader({
  title,
  leadingAction,
  action,
}: NavigationHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      {leadingAction || (
        <IconButton
          icon={ChevronLeftIcon}
          size={sizes.iconLarge}
          label={t('action.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <ThemedText
        headingLevel={1}
        variant="row"
        isCentered
        numberOfLines={1}
        style={layoutStyles.fill}
      >
        {title}
      </ThemedText>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  action: { minWidth: sizes.touchTarget },
});
