import type { ResidencyStatus } from '@foyer/core';
import type { TFunction } from 'i18next';
import {
  formatBed,
  formatLocation,
  formatRoom,
  joinDetails,
} from '../../i18n/resident-labels';
import { formatCalendarDate } from '../../services/format/dates';
import type { MessageContent } from '../feedback/message-content';
import {
  CalendarClockIcon,
  CircleAlertIcon,
  CircleCheckIcon,
  CircleXIcon,
  ClockIcon,
  HouseIcon,
  TriangleAlertIcon,
} from '../icons/icons';

export const RESIDENCY_APPEARANCES = {
  inAssignedBuilding: { tone: 'success', icon: CircleCheckIcon },
  inResidence: { tone: 'neutral', icon: HouseIcon },
  inOtherBuilding: { tone: 'warning', icon: TriangleAlertIcon },
  notCheckedIn: { tone: 'warning', icon: ClockIcon },
  upcoming: { tone: 'warning', icon: CalendarClockIcon },
  noCurrentRoom: { tone: 'warning', icon: TriangleAlertIcon },
  checkedOut: { tone: 'danger', icon: CircleXIcon },
  cancelled: { tone: 'danger', icon: CircleXIcon },
  undetermined: { tone: 'neutral', icon: CircleAlertIcon },
} as const;

export function describeResidency(
  t: TFunction,
  status: ResidencyStatus,
): MessageContent {
  const appearance = RESIDENCY_APPEARANCES[status.kind];
  if (!('assignment' in status)) {
    return {
      ...appearance,
      title: t(`residency.${status.kind}`),
      message: t(`residency.detail.${status.kind}`),
    };
  }

  const { kind, assignment } = status;
  const isBuildingInTitle =
    kind === 'inAssignedBuilding' || kind === 'inResidence';
  return {
    ...appearance,
    title: t(`residency.${kind}`, {
      building: assignment.buildingName,
      date: formatCalendarDate(assignment.startDate),
    }),
    message: joinDetails(
      isBuildingInTitle
        ? formatRoom(t, assignment.roomName)
        : formatLocation(assignment),
      formatBed(t, assignment),
    ),
  };
}
