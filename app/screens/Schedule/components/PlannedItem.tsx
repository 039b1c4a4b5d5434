import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { CardThumbnail } from '../../../components/CardThumbnail';
import { SpeakingOutline } from '../../../components/SpeakingOutline';
import {
  createStyleHook,
  Icon,
  radii,
  spacing,
  Text,
  TolerantTouchable,
} from '../../../design-system';
import type { ScheduleItem } from '../../../domain/schedule';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import { useScheduleItemContent } from '../../../hooks/useScheduleItemContent';
import { useStores } from '../../../hooks/useStores';

const ROW_RADIUS = 18;

interface PlannedItemProps {
  item: ScheduleItem;
  onToggleDone: (itemId: string) => void;
}

export const PlannedItem = memo(function PlannedItem({
  item,
  onToggleDone,
}: PlannedItemProps): ReactElement {
  const styles = useStyles();
  const { speakCard } = useStores().childActions;
  const { headerHeight: controlSize } = useScreenLayout();
  const content = useScheduleItemContent(item);
  return (
    <View style={styles.row}>
      <TolerantTouchable
        label={content.label}
        onPress={() => speakCard(content, item.id)}
        style={styles.content}
      >
        <CardThumbnail card={content} size={controlSize} isDimmed={item.done} />
        <Text
          variant="subheading"
          color={item.done ? 'textSecondary' : 'textPrimary'}
          style={styles.label}
        >
          {content.label}
        </Text>
      </TolerantTouchable>
      <TolerantTouchable
        role="checkbox"
        label={`Done: ${content.label}`}
        isChecked={item.done}
        onPress={() => onToggleDone(item.id)}
        style={[
          styles.tick,
          { width: controlSize, height: controlSize },
          item.done && styles.doneTick,
        ]}
      >
        <Icon name="checkmark" size={28} color={item.done ? 'onSuccess' : 'controlBorder'} />
      </TolerantTouchable>
      <SpeakingOutline sourceId={item.id} borderRadius={ROW_RADIUS} />
    </View>
  );
});

const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.sm,
    borderRadius: ROW_RADIUS,
    backgroundColor: colors.controlBackground,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
  },
  label: { flex: 1 },
  tick: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  doneTick: { borderColor: colors.success, backgroundColor: colors.success },
}));
