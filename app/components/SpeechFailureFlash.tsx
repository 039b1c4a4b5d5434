import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook, Icon, radii, spacing, Text } from '../design-system';
import { useSpeechStore } from '../hooks/useStores';

function getLabelVariant(label: string): 'hero' | 'display' | 'heading' {
  if (label.length <= 8) return 'hero';
  return label.length <= 40 ? 'display' : 'heading';
}

/** Shows the words that could not be spoken. It takes no touches, so the next tap works. */
export function SpeechFailureFlash(): ReactElement | null {
  const styles = useStyles();
  const label = useSpeechStore((state) => state.flashedLabel);
  if (label === null) return null;
  return (
    <View style={styles.overlay}>
      <View testID="speech-failure-flash" style={styles.panel}>
        <Icon name="volume-mute" size={32} color="onInverse" />
        <Text
          variant={getLabelVariant(label)}
          color="onInverse"
          isCentered
          allowFontScaling={false}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    pointerEvents: 'none',
  },
  panel: {
    alignItems: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: 520,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.accent,
    backgroundColor: colors.inverseBackground,
  },
}));
