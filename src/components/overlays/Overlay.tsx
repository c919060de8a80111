import type { PropsWithChildren } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { selectIsForeground } from '../../redux/slices/device-slice';
import { useStoreSelector } from '../../redux/store-hooks';
import { radii, sizes, spacing } from '../../themes/metrics';
import { createThemedStyles } from '../../themes/theme-context';

interface OverlayProps extends PropsWithChildren {
  label: string;
  position: 'center' | 'bottom';
  onClose(): void;
}

/** A modal panel over a scrim: a dialog at the center, or a sheet at the bottom. */
export function Overlay({ label, position, onClose, children }: OverlayProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // On iOS, the app-switcher protection does not cover a Modal.
  const isForeground = useStoreSelector(selectIsForeground);
  return (
    <Modal
      aria-label={label}
      animationType={isMotionReduced ? 'none' : 'fade'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View
        onAccessibilityEscape={onClose}
        style={[
          styles.scrim,
          styles[position],
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {isForeground && (
          <ScrollView
            alwaysBounceVertical={false}
            style={styles.panel}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(palette => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  center: { justifyContent: 'center', paddingHorizontal: spacing.gutter },
  bottom: { justifyContent: 'flex-end', paddingHorizontal: spacing.sm },
  panel: {
    flexGrow: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.dialogWidth,
    marginVertical: spacing.sm,
    borderWidth: sizes.border,
    borderColor: palette.border,
    borderRadius: radii.dialog,
    backgroundColor: palette.dialog,
  },
  content: { gap: spacing.gutter, padding: spacing.gutter },
}));
