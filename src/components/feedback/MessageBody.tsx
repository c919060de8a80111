import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../themes/metrics';
import { IconCircle } from '../icons/IconCircle';
import { ThemedText } from '../text/ThemedText';
import type { MessageContent } from './message-content';

interface MessageBodyProps extends MessageContent {
  isCompact?: boolean;
}

export function MessageBody({
  icon,
  tone,
  title,
  message,
  isCompact,
}: MessageBodyProps) {
  return (
    <View style={styles.body}>
      <IconCircle
        icon={icon}
        tone={tone}
        size={isCompact ? sizes.iconCircle : sizes.iconCircleLarge}
      />
      <ThemedText
        headingLevel={1}
        variant="heading"
        isCentered
        style={styles.title}
      >
        {title}
      </ThemedText>
      <ThemedText color="textMuted" isCentered>
        {message}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.sm },
  title: { marginTop: spacing.sm },
});
