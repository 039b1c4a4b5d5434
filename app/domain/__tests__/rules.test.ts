import * as fc from 'fast-check';

import { getCategoryCards } from '../card';
import { moveCard } from '../cardEditing';
import { getRemainingLockoutMs } from '../lockout';
import { getPageCount, getPageItems } from '../paging';
import { createPinCredentials, verifyPin } from '../pin';
import { createRecoveryQuestion } from '../recoveryQuestion';
import { SEED_CARDS } from '../seed';

const pins = fc.stringMatching(/^\d{4}$/);
const saltBytes = fc.uint8Array({ minLength: 16, maxLength: 16 });
const questionBytes = fc.uint8Array({ minLength: 2, maxLength: 2 });

test('the pages of a list hold each item once, in order', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(), { maxLength: 80, size: 'max' }),
      fc.constantFrom(4, 9, 16),
      (items, pageSize) => {
        const pages = Array.from({ length: getPageCount(items.length, pageSize) }, (_, index) =>
          getPageItems(items, index, pageSize),
        );
        expect(pages.flat()).toEqual(items);
      },
    ),
  );
});

test('credentials verify only their own PIN', () => {
  fc.assert(
    fc.property(pins, pins, saltBytes, (pin, otherPin, salt) => {
      const credentials = createPinCredentials(pin, salt);
      expect(verifyPin(pin, credentials)).toBe(true);
      expect(verifyPin(otherPin, credentials)).toBe(otherPin === pin);
    }),
  );
});

test('the salt changes the hash', () => {
  const hashes = [0, 1].map((byte) => createPinCredentials('4071', Uint8Array.of(byte)).pinHash);
  expect(hashes[0]).not.toBe(hashes[1]);
});

test('a lockout never has more than 60 s left, whatever the clock says', () => {
  const dates = fc.date({ noInvalidDate: true });
  fc.assert(
    fc.property(dates, dates, (lockedUntil, now) => {
      expect(getRemainingLockoutMs(lockedUntil.toISOString(), now.getTime())).toBeLessThanOrEqual(
        60_000,
      );
    }),
  );
});

test('a recovery question has two 2-digit factors', () => {
  fc.assert(
    fc.property(questionBytes, (bytes) => {
      expect(createRecoveryQuestion(bytes).join(' ')).toMatch(/^\d\d \d\d$/);
    }),
  );
});

test('the same random bytes still give a different next question', () => {
  fc.assert(
    fc.property(questionBytes, (bytes) => {
      const question = createRecoveryQuestion(bytes);
      expect(createRecoveryQuestion(bytes, question)).not.toEqual(question);
    }),
  );
});

test('moving a card keeps the relative order of the others', () => {
  const getIds = (cards) => getCategoryCards(cards, 'needs').map(({ id }) => id);
  fc.assert(
    fc.property(fc.nat(15), fc.nat(15), (fromIndex, toIndex) => {
      const movedIds = getIds(moveCard(SEED_CARDS, 'needs', fromIndex, toIndex));
      const originalIds = getIds(SEED_CARDS);
      expect(movedIds.splice(toIndex, 1)).toEqual(originalIds.splice(fromIndex, 1));
      expect(movedIds).toEqual(originalIds);
    }),
  );
});
