import type { Card } from '../../app/domain/card';
import type { LocalDate } from '../../app/domain/localDate';
import type { ScheduleItem } from '../../app/domain/schedule';
import type { UsageEvent } from '../../app/domain/usageEvent';

export interface Scenario {
  cards: readonly Card[];
  phraseTexts: readonly string[];
  schedules: ReadonlyMap<LocalDate, readonly ScheduleItem[]>;
  /** Oldest first. */
  events: readonly UsageEvent[];
}
