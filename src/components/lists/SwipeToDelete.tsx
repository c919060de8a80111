import { useCallback, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { sizes } from '../../themes/metrics';
import { createThemedStyles } from '../../themes/theme-context';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../icons/Icon';
import { TrashIcon } from '../icons/icons';
import { Caption } from '../text/Caption';

interface SwipeToDeleteProps extends PropsWithChildren {
  isSwiped: boolean;
  onSwipeChange(isSwiped: boolean): void;
  onDelete(): void;
}

/** A swipe to the left reveals a Delete button behind `children`. */
export function SwipeToDelete({
  isSwiped,
  onSwipeChange,
  onDelete,
  children,
}: SwipeToDeleteProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  // Swipeable rebuilds its gestures whenever these callbacks change.
  const handleOpen = useCallback(() => onSwipeChange(true), [onSwipeChange]);
  const handleClose = useCallback(() => onSwipeChange(false), [onSwipeChange]);

  // The button is absent while covered, so that a screen reader cannot reach it.
  const renderAction = () => (
    <View style={styles.action}>
      {isSwiped && (
        <Touchable onPress={onDelete} style={styles.button}>
          <Icon icon={TrashIcon} color="background" />
          <Caption color="background" isBold isFitted>
            {t('action.delete')}
          </Caption>
        </Touchable>
      )}
    </View>
  );

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={handleOpen}
      onSwipeableClose={handleClose}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(palette => ({
  action: { width: sizes.swipeAction },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.danger,
  },
}));
