import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  Button,
  createStyleHook,
  radii,
  spacing,
  Text,
  useAnnouncement,
} from '../../../design-system';

export function UndoBar({
  message,
  onUndo,
}: {
  message: string;
  onUndo: () => void;
}): ReactElement {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View style={styles.bar}>
      <Text variant="label" color="onInverse" numberOfLines={2} style={styles.message}>
        {message}
      </Text>
      <Button label="Undo" icon="arrow-undo" size="small" onPress={onUndo} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 6,
    paddingLeft: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: colors.inverseBackground,
  },
  message: { flex: 1 },
}));
