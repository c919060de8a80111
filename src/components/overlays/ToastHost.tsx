import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/use-announcement';
import {
  selectToast,
  toastDismissed,
  type Toast,
} from '../../redux/slices/toast-slice';
import { useStoreDispatch, useStoreSelector } from '../../redux/store-hooks';
import { layoutStyles } from '../../themes/layout-styles';
import {
  MOTION_DURATION_MS,
  radii,
  sizes,
  spacing,
} from '../../themes/metrics';
import { createThemedStyles } from '../../themes/theme-context';
import { Icon } from '../icons/Icon';
import {
  CircleAlertIcon,
  ClockIcon,
  HistoryIcon,
  type LucideIcon,
} from '../icons/icons';
import { ThemedText } from '../text/ThemedText';

const TOAST_DURATION_MS = 4_000;

const TOAST_ICONS: Record<Toast['messageKey'], LucideIcon> = {
  unrecognizedCard: CircleAlertIcon,
  multipleCards: CircleAlertIcon,
  duplicateCard: HistoryIcon,
  lateResolved: HistoryIcon,
  lateNotFound: HistoryIcon,
  lateError: HistoryIcon,
  stillPending: ClockIcon,
  saveFailed: CircleAlertIcon,
};

export function ToastHost() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const dispatch = useStoreDispatch();
  const toast = useStoreSelector(selectToast);
  const message = toast
    ? t(`toast.${toast.messageKey}`, { studentNumber: toast.studentNumber })
    : undefined;
  useAnnouncement(message);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(
      () => dispatch(toastDismissed()),
      TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  // Reanimated skips the entering animation under Reduce Motion.
  return (
    toast && (
      <Animated.View
        role="alert"
        entering={FadeIn.duration(MOTION_DURATION_MS)}
        style={[styles.toast, { top }]}
      >
        <Icon icon={TOAST_ICONS[toast.messageKey]} color="background" />
        <ThemedText color="background" isBold style={layoutStyles.fill}>
          {message}
        </ThemedText>
      </Animated.View>
    )
  );
}

const useStyles = createThemedStyles(palette => ({
  toast: {
    position: 'absolute',
    start: spacing.md,
    end: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget + spacing.xs,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: palette.toast,
    pointerEvents: 'none',
  },
}));
