import type { MessageContent } from '../../components/feedback/message-content';
import { IconCircle } from '../../components/icons/IconCircle';
import { CardRow } from '../../components/lists/CardRow';
import { Caption } from '../../components/text/Caption';
import { ThemedText } from '../../components/text/ThemedText';
import { useAnnouncement } from '../../hooks/use-announcement';
import { sizes } from '../../themes/metrics';

interface LookupStatusCardProps extends MessageContent {
  onPress?: () => void;
}

export function LookupStatusCard({
  icon,
  tone,
  title,
  message,
  onPress,
}: LookupStatusCardProps) {
  useAnnouncement(title);
  return (
    <CardRow
      leading={<IconCircle icon={icon} tone={tone} size={sizes.control} />}
      onPress={onPress}
    >
      <ThemedText variant="row">{title}</ThemedText>
      <Caption>{message}</Caption>
    </CardRow>
  );
}
