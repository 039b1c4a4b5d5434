import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconTile, ListGroup, ListRow, spacing, Toggle } from '../../../design-system';
import { CALM_CYCLE_RANGE } from '../../../domain/settings';
import { formatCount } from '../../../domain/text';
import { useSettingsStore } from '../../../hooks/useStores';
import { GridSizePicker } from './GridSizePicker';

export function BoardSettings(): ReactElement {
  const { settings, updateSettings } = useSettingsStore((state) => state);
  const { gridSize, buildMode, haptics, calmCycles } = settings;
  return (
    <ListGroup>
      <GridSizePicker gridSize={gridSize} onChange={(size) => updateSettings({ gridSize: size })} />
      <ListRow
        title="Build Mode"
        subtitle="Collect cards, then speak"
        leading={<IconTile icon="chatbox-ellipses" tint="yellow" />}
        trailing={
          <Toggle
            label="Build Mode"
            isOn={buildMode}
            onChange={(isOn) => updateSettings({ buildMode: isOn })}
          />
        }
      />
      <ListRow
        title="Haptics"
        subtitle="A light buzz on each tap"
        leading={<IconTile icon="phone-portrait" tint="pink" />}
        trailing={
          <Toggle
            label="Haptics"
            isOn={haptics}
            onChange={(isOn) => updateSettings({ haptics: isOn })}
          />
        }
      />
      <ListRow
        title="Calm Down"
        subtitle={formatCount(calmCycles, 'breath')}
        leading={<IconTile icon="leaf" tint="teal" />}
        trailing={
          <View style={styles.stepper}>
            <Button
              label="Fewer breaths"
              icon="remove"
              size="icon"
              variant="onSurface"
              isDisabled={calmCycles <= CALM_CYCLE_RANGE.min}
              onPress={() => updateSettings({ calmCycles: calmCycles - 1 })}
            />
            <Button
              label="More breaths"
              icon="add"
              size="icon"
              variant="onSurface"
              isDisabled={calmCycles >= CALM_CYCLE_RANGE.max}
              onPress={() => updateSettings({ calmCycles: calmCycles + 1 })}
            />
          </View>
        }
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({ stepper: { flexDirection: 'row', gap: spacing.xs } });
