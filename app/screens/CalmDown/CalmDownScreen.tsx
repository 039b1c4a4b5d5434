import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { ChildHeader } from '../../components/ChildHeader';
import { ChildScreen } from '../../components/ChildScreen';
import {
  Button,
  createStyleHook,
  radii,
  spacing,
  Text,
  useAnnouncement,
} from '../../design-system';
import type { BreathingPhase } from '../../domain/breathing';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { useSettingsStore, useStores } from '../../hooks/useStores';
import type { ChildScreenProps } from '../../navigators/routes';
import { BreathingCircle } from './components/BreathingCircle';
import { useBreathingExercise } from './useBreathingExercise';

const PHASE_LABELS: Record<BreathingPhase, string> = {
  inhale: 'Breathe in',
  hold: 'Hold',
  exhale: 'Breathe out',
};

/** The height of the label, the dots, the button and the spacing around them. */
const CONTROLS_HEIGHT = 200;
const MAX_CIRCLE_SIZE = 480;

export function CalmDownScreen({ navigation }: ChildScreenProps<'CalmDown'>): ReactElement {
  const styles = useStyles();
  const { usageLog } = useStores();
  const { contentWidth, contentHeight, headerHeight } = useScreenLayout();
  const cycleCount = useSettingsStore(({ settings }) => settings.calmCycles);
  const { phase, completedCycleCount, stopExercise, restartExercise } =
    useBreathingExercise(cycleCount);
  const label = phase ? PHASE_LABELS[phase] : 'Well done';
  const circleSize = Math.min(
    contentWidth - 2 * spacing.xl,
    contentHeight - headerHeight - CONTROLS_HEIGHT,
    MAX_CIRCLE_SIZE,
  );

  useAnnouncement(label);
  useEffect(() => usageLog.record({ type: 'calm' }), [usageLog]);

  return (
    <ChildScreen>
      <ChildHeader title="Calm Down" symbol="calm-down" onBack={navigation.goBack} />
      <View style={styles.panel}>
        <BreathingCircle phase={phase} size={circleSize} />
        <View style={styles.status}>
          <Text variant="display" isCentered allowFontScaling={false}>
            {label}
          </Text>
          <View
            accessible
            role="img"
            aria-label={`${completedCycleCount} of ${cycleCount} breaths done`}
            style={styles.dots}
          >
            {Array.from({ length: cycleCount }, (_, index) => (
              <View
                key={index}
                style={[styles.dot, index < completedCycleCount && styles.doneDot]}
              />
            ))}
          </View>
        </View>
        <Button
          label={phase ? 'Stop' : 'Again'}
          icon={phase ? 'stop' : 'refresh'}
          variant={phase ? 'onTint' : 'primary'}
          isTolerant
          onPress={phase ? stopExercise : restartExercise}
          style={styles.button}
        />
      </View>
    </ChildScreen>
  );
}

const useStyles = createStyleHook((colors) => ({
  panel: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    borderRadius: radii.card,
    backgroundColor: colors.calmBackground,
  },
  status: { alignItems: 'center', gap: spacing.md },
  dots: { flexDirection: 'row', gap: 10 },
  dot: { width: 14, height: 14, borderRadius: 7, borderWidth: 2, borderColor: colors.textPrimary },
  doneDot: { backgroundColor: colors.textPrimary },
  button: { minWidth: 168 },
}));
