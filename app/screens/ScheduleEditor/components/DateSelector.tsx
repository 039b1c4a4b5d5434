import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import {
  Button,
  Dialog,
  Icon,
  Panel,
  sizes,
  spacing,
  Text,
  Touchable,
} from '../../../design-system';
import { formatLocalDate } from '../../../domain/formatLocalDate';
import {
  addLocalDays,
  parseLocalDate,
  toLocalDate,
  type LocalDate,
} from '../../../domain/localDate';
import { useClockValue } from '../../../hooks/useClockValue';
import { useStores } from '../../../hooks/useStores';

function getDayName(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  if (date === addLocalDays(today, 1)) return 'Tomorrow';
  if (date === addLocalDays(today, -1)) return 'Yesterday';
  return formatLocalDate(date, 'fullWeekday');
}

interface DateSelectorProps {
  date: LocalDate;
  onChange: (date: LocalDate) => void;
}

/** Android's picker is its own dialog. The inline calendar also reports month changes. */
function DateDialog(props: DateSelectorProps & { onClose: () => void }): ReactElement {
  const { date, onChange, onClose } = props;
  const { DatePicker } = useStores().services;
  const isSystemDialog = Platform.OS === 'android';

  function selectDate(selectedDate: Date): void {
    onChange(toLocalDate(selectedDate));
    if (isSystemDialog) onClose();
  }

  const picker = (
    <DatePicker value={parseLocalDate(date)} onSelect={selectDate} onDismiss={onClose} />
  );
  if (isSystemDialog) return picker;
  return (
    <Dialog title="Choose a day" dismissLabel="Done" onDismiss={onClose}>
      <View style={styles.calendar}>{picker}</View>
    </Dialog>
  );
}

export function DateSelector({ date, onChange }: DateSelectorProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dayName = getDayName(date, useClockValue(toLocalDate));
  const fullDate = formatLocalDate(date, 'monthDayYear');
  return (
    <Panel style={styles.selector}>
      <Button
        label="Previous day"
        icon="chevron-back"
        size="icon"
        variant="onSurface"
        onPress={() => onChange(addLocalDays(date, -1))}
      />
      <Touchable
        label={`${dayName}, ${fullDate}, choose a day`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.date}
      >
        <Text variant="subheading" isCentered>
          {dayName}
        </Text>
        <View style={styles.fullDate}>
          <Icon name="calendar" size={16} color="link" />
          <Text variant="label" color="link" isCentered style={styles.fullDateText}>
            {fullDate}
          </Text>
        </View>
      </Touchable>
      <Button
        label="Next day"
        icon="chevron-forward"
        size="icon"
        variant="onSurface"
        onPress={() => onChange(addLocalDays(date, 1))}
      />
      {isPickerOpen && (
        <DateDialog date={date} onChange={onChange} onClose={() => setIsPickerOpen(false)} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  selector: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: spacing.md },
  date: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center' },
  fullDate: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fullDateText: { flexShrink: 1 },
  // The iOS calendar is about 320 wide, so it also uses the dialog's padding.
  calendar: { alignItems: 'center', marginHorizontal: -20 },
});
