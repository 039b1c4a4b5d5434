export type RecoveryQuestion = readonly [firstFactor: number, secondFactor: number];

export const RECOVERY_QUESTION_BYTE_COUNT = 2;

/** Two-digit numbers, without 11 and the multiples of 10, which a child could work out. */
const FACTORS = Array.from({ length: 88 }, (_, index) => index + 12).filter(
  (factor) => factor % 10 !== 0,
);

/** The result shares no factor with `previousQuestion`. */
export function createRecoveryQuestion(
  randomBytes: Uint8Array,
  previousQuestion?: RecoveryQuestion,
): RecoveryQuestion {
  const factors = FACTORS.filter((factor) => !previousQuestion?.includes(factor));
  const [first = 0, second = 0] = Array.from(randomBytes, (byte) => factors[byte % factors.length]);
  return [first, second];
}

export function isCorrectAnswer([first, second]: RecoveryQuestion, answerDigits: string): boolean {
  return Number(answerDigits) === first * second;
}
