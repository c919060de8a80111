import type { InstitutionId } from '../institutions';
import { createCardNumber } from '../seed/card-number';
import {
  FIXTURE_RESIDENTS,
  UNASSIGNED_STUDENT_NUMBER,
  type FixtureResident,
} from '../seed/fixture-residents';

export type Cardholder = Pick<
  FixtureResident,
  | 'entryId'
  | 'firstName'
  | 'lastName'
  | 'studentNumber'
  | 'cardNumber'
  | 'portraitStyle'
  | 'description'
>;

export const CARDHOLDERS = {
  ...FIXTURE_RESIDENTS,
  nonresident: {
    description: 'Not a resident',
    entryId: 'nonresident',
    firstName: 'Casey',
    lastName: 'Morgan',
    studentNumber: UNASSIGNED_STUDENT_NUMBER,
    cardNumber: createCardNumber(UNASSIGNED_STUDENT_NUMBER),
    portraitStyle: 'female',
  },
  invalidNumber: {
    description: 'Not a student number',
    entryId: 'invalidNumber',
    firstName: 'Campus',
    lastName: 'Visitor',
    studentNumber: '4821',
    cardNumber: '4821',
  },
} satisfies Record<string, Cardholder>;

export type CardId = keyof typeof CARDHOLDERS;

/** The cards on the preview page, one for each outcome. */
export const SAMPLE_CARD_IDS: CardId[] = [
  'williamOrtiz',
  'otherBuilding',
  'checkedOut',
  'under18',
  'confidential',
  'sharedNumberFirst',
  'nonresident',
  'invalidNumber',
  'movesInLater',
  'notCheckedIn',
  'noCurrentRoom',
  'cancelled',
  'deniedToDesk',
  'noPhoto',
  'longName',
];

export function getCardPath(institutionId: InstitutionId, cardId: CardId) {
  return `/preview/cards/${institutionId}/${cardId}`;
}
