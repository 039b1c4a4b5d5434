import { formatLocalDate } from './formatLocalDate';
import type { CardTotal, ProgressSummary } from './progress';
import { formatCount } from './text';

export interface Report {
  fileName: string;
  text: string;
}

export function formatAverageSentenceLength({ averageSentenceLength }: ProgressSummary): string {
  return `${formatCount(Number(averageSentenceLength.toFixed(1)), 'card')} on average`;
}

function formatSection(title: string, lines: readonly string[]): string {
  return [title.toUpperCase(), ...(lines.length > 0 ? lines : ['None in this period'])].join('\n');
}

function formatCardLines(totals: readonly CardTotal[]): string[] {
  return totals.map(({ label, count }, index) => `${index + 1}. ${label}: ${count}`);
}

/** Plain text with one fact per line, so that it needs no monospaced font. */
export function createReport(summary: ProgressSummary): Report {
  const { startDate, endDate, days, tapCount, sentenceCount } = summary;
  const range = [startDate, endDate].map((date) => formatLocalDate(date, 'monthDayYear'));
  const sentenceLength = sentenceCount > 0 ? ` (${formatAverageSentenceLength(summary)})` : '';

  const sections = [
    `Tapfinch progress report\n${range.join(' to ')} (${formatCount(days.length, 'day')})`,
    formatSection('Totals', [
      `Taps: ${tapCount}`,
      `Sentences built: ${sentenceCount}${sentenceLength}`,
      `Different cards used: ${summary.distinctCardCount}`,
      `Typed messages: ${summary.typedCount}`,
      `Saved phrases spoken: ${summary.phraseCount}`,
      `Calm sessions: ${summary.calmCount}`,
    ]),
    formatSection('Streak', [
      `Current streak: ${formatCount(summary.currentStreak, 'day')}`,
      `Longest streak: ${formatCount(summary.longestStreak, 'day')}`,
    ]),
    formatSection('Top cards', formatCardLines(summary.topCards)),
    formatSection('Top cards in sentences', formatCardLines(summary.topSentenceCards)),
    formatSection(
      'Taps by category',
      summary.categoryTotals.map(
        ({ name, count }) => `${name}: ${count} (${Math.round((100 * count) / tapCount)}%)`,
      ),
    ),
    formatSection(
      'Taps a day',
      days.map((day) => `${formatLocalDate(day.date, 'weekdayMonthDay')}: ${day.tapCount}`),
    ),
    'A tap is one card or Quick Word spoken on its own. Cards in a sentence are not counted as ' +
      "taps. The counts include anyone's use of the board, such as an adult showing a word.",
  ];
  return {
    fileName: `tapfinch-report-${startDate}-to-${endDate}.txt`,
    text: sections.join('\n\n'),
  };
}
