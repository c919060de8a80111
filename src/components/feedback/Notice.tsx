import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../../themes/layout-styles';
import { radii, sizes, spacing } from '../../themes/metrics';
import { getTint, TONE_COLORS } from '../../themes/palettes';
import { usePalette } from '../../themes/theme-context';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../icons/Icon';
import { ChevronRightIcon } from '../icons/icons';
import { ThemedText } from '../text/ThemedText';
import type { MessageContent } from './message-content';

interface NoticeProps extends MessageContent {
  isProminent?: boolean;
  onPress?: () => void;
}

export function Notice({
  icon,
  tone,
  title,
  message,
  isProminent,
  onPress,
}: NoticeProps) {
  const style = [
    styles.notice,
    { backgroundColor: getTint(usePalette(), tone) },
  ];
  const color = tone === 'neutral' ? 'text' : TONE_COLORS[tone];
  const content = (
    <>
      <Icon
        icon={icon}
        color={color}
        size={isProminent ? sizes.iconLarge : sizes.icon}
      />
      <View style={layoutStyles.fill}>
        <ThemedText
          variant={isProminent ? 'heading' : 'body'}
          color={color}
          isBold
        >
          {title}
        </ThemedText>
        <ThemedText variant="caption">{message}</ThemedText>
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
      <Icon icon={ChevronRightIcon} color={color} />
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
});
