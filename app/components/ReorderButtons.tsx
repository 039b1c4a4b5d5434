import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../design-system';

interface ReorderButtonsProps {
  label: string;
  index: number;
  itemCount: number;
  onMove: (fromIndex: number, toIndex: number) => void;
}

export function ReorderButtons(props: ReorderButtonsProps): ReactElement {
  const { label, index, itemCount, onMove } = props;
  return (
    <View style={styles.buttons}>
      <Button
        label={`Move ${label} up`}
        icon="arrow-up"
        size="icon"
        variant="onSurface"
        isDisabled={index === 0}
        onPress={() => onMove(index, index - 1)}
      />
      <Button
        label={`Move ${label} down`}
        icon="arrow-down"
        size="icon"
        variant="onSurface"
        isDisabled={index === itemCount - 1}
        onPress={() => onMove(index, index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: 6 } });
