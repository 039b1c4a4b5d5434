import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LocalDate } from '../domain/localDate';
import type { Report } from '../domain/report';
import type { ScheduleSection } from '../domain/schedule';

export type ChildRoutes = {
  Board: undefined;
  CalmDown: undefined;
  Schedule: undefined;
  Keyboard: undefined;
  PinGate: undefined;
  ForgotPin: undefined;
  LoadError: undefined;
};

export type ParentRoutes = {
  ParentSettings: undefined;
  ChangePin: undefined;
  VoicePicker: undefined;
  GettingStarted: undefined;
  Privacy: undefined;
  ManageCards: undefined;
  ReorderCards: { categoryId: string };
  /** Edits the open draft of the card draft store. */
  CardEditor: undefined;
  SymbolPicker: undefined;
  ScheduleEditor: undefined;
  ScheduleItemPicker: { date: LocalDate; section: ScheduleSection };
  SavedPhrases: undefined;
  Progress: undefined;
  Report: Report;
};

export type ChildScreenProps<Name extends keyof ChildRoutes> = NativeStackScreenProps<
  ChildRoutes,
  Name
>;

export type ParentScreenProps<Name extends keyof ParentRoutes> = NativeStackScreenProps<
  ParentRoutes,
  Name
>;
