import type { TFunction } from 'i18next';
import type { ApiErrorKind } from '../../services/api/resident-api';
import type { LookupStatus } from '../../services/queue/lookup-status';
import type { Tone } from '../../themes/palettes';
import {
  BanIcon,
  CircleAlertIcon,
  ClockIcon,
  CloudOffIcon,
  LockIcon,
  SearchXIcon,
  WifiOffIcon,
  type LucideIcon,
} from '../icons/icons';

export interface MessageContent {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
}

const APPEARANCES = {
  attemptsExhausted: { icon: CloudOffIcon, tone: 'danger' },
  forbidden: { icon: BanIcon, tone: 'danger' },
  invalidRequest: { icon: CircleAlertIcon, tone: 'danger' },
  invalidResponse: { icon: WifiOffIcon, tone: 'warning' },
  network: { icon: WifiOffIcon, tone: 'warning' },
  notFound: { icon: SearchXIcon, tone: 'neutral' },
  queued: { icon: ClockIcon, tone: 'warning' },
  rateLimited: { icon: ClockIcon, tone: 'warning' },
  server: { icon: CloudOffIcon, tone: 'danger' },
  serverUnavailable: { icon: CloudOffIcon, tone: 'warning' },
  signInRequired: { icon: LockIcon, tone: 'warning' },
  unauthorized: { icon: LockIcon, tone: 'warning' },
} as const;

export function describeFailure(
  t: TFunction,
  errorKind: ApiErrorKind,
): MessageContent {
  // Android reports a timeout as a network error, so both have one message.
  const kind = errorKind === 'timeout' ? 'network' : errorKind;
  return {
    ...APPEARANCES[kind],
    title: t(`failure.${kind}.title`),
    message: t(`failure.${kind}.message`),
  };
}

export function describeLookup(
  t: TFunction,
  status: LookupStatus,
): MessageContent {
  return {
    ...APPEARANCES[status],
    title: t(`lookup.${status}.title`),
    message: t(`lookup.${status}.message`),
  };
}
