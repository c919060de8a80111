import { parseStudentNumber } from '@foyer/core';
import { createDuplicateWindow } from './duplicate-window';

/** A barcode counts as in view for this long after a read: decoders miss frames. */
const IN_VIEW_DURATION_MS = 700;
const MULTIPLE_CARDS_KEY = 'multipleCards';

export interface DecodedCard {
  rawValue: string;
  studentNumber: string;
}

export type DecodeEvent =
  | { type: 'card'; card: DecodedCard }
  | { type: 'unrecognizedCard' | 'multipleCards' }
  | { type: 'duplicateCard'; isLatestCard: boolean };

function parseCards(rawValues: string[], pattern: string): DecodedCard[] {
  return rawValues.flatMap(rawValue => {
    const studentNumber = parseStudentNumber(rawValue, pattern);
    return studentNumber ? { rawValue, studentNumber } : [];
  });
}

function isAlternating([first, second, third, fourth]: string[]): boolean {
  return first !== second && first === third && second === fourth;
}

/** Reduces camera frames to one event per presented card. `now` is monotonic, in milliseconds. */
export function createDecodeFilter(pattern: string) {
  const cardWindow = createDuplicateWindow();
  const warningWindow = createDuplicateWindow();
  /** The numbers in the last four frames that had one, newest first. */
  let recentNumbers: string[] = [];
  let lastConfirmedNumber: string | undefined;
  let hasRestarted = false;
  let lastRejectedValue: string | undefined;
  let lastCardTime = -Infinity;
  let lastMultipleCardsTime = -Infinity;

  function processCard(card: DecodedCard, now: number): DecodeEvent | null {
    const [, previousNumber] = recentNumbers;
    const isConfirmed =
      previousNumber === card.studentNumber &&
      now - lastMultipleCardsTime >= IN_VIEW_DURATION_MS;
    if (!isConfirmed) {
      return null;
    }

    const isLatestCard = card.studentNumber === lastConfirmedNumber;
    const isStillInView = isLatestCard && !hasRestarted;
    lastConfirmedNumber = card.studentNumber;
    hasRestarted = false;
    if (cardWindow.claimValue(card.studentNumber, now)) {
      return { type: 'card', card };
    }
    return isStillInView ? null : { type: 'duplicateCard', isLatestCard };
  }

  function processMultipleCards(now: number): DecodeEvent | null {
    lastMultipleCardsTime = now;
    return warningWindow.claimValue(MULTIPLE_CARDS_KEY, now)
      ? { type: 'multipleCards' }
      : null;
  }

  function processRejectedValue(
    value: string,
    now: number,
  ): DecodeEvent | null {
    warningWindow.extendIfOpen(value, now);
    const isConfirmed =
      value === lastRejectedValue && now - lastCardTime >= IN_VIEW_DURATION_MS;
    lastRejectedValue = value;
    return isConfirmed && warningWindow.claimValue(value, now)
      ? { type: 'unrecognizedCard' }
      : null;
  }

  return {
    processFrame(rawValues: string[], now: number): DecodeEvent | null {
      const cards = parseCards(rawValues, pattern);
      const [card] = cards;
      if (!card) {
        const [rejectedValue] = rawValues;
        return rejectedValue ? processRejectedValue(rejectedValue, now) : null;
      }

      const numbers = new Set(cards.map(({ studentNumber }) => studentNumber));
      numbers.forEach(number => cardWindow.extendIfOpen(number, now));
      recentNumbers = [card.studentNumber, ...recentNumbers.slice(0, 3)];
      lastCardTime = now;
      lastRejectedValue = undefined;
      return numbers.size > 1 || isAlternating(recentNumbers)
        ? processMultipleCards(now)
        : processCard(card, now);
    },

    /** A card that stayed in view while the camera was stopped is not a new scan. */
    handleCameraStart(now: number) {
      recentNumbers = [];
      hasRestarted = true;
      cardWindow.reopenLastValue(now);
      warningWindow.reopenLastValue(now);
    },
  };
}
