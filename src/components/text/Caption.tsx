import type { ComponentProps } from 'react';
import { ThemedText } from './ThemedText';

export function Caption(props: ComponentProps<typeof ThemedText>) {
  return <ThemedText variant="caption" color="textMuted" {...props} />;
}
