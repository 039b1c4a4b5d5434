import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useColors } from '../themes/ColorProvider';
import { spacing } from '../tokens/dimensions';
import { Text } from './Text';

/** Fills the remaining space with a spinner above `label`. */
export function LoadingState({ label }: { label: string }): ReactElement {
  return (
    <View style={styles.container}>
      <ActivityIndicator
        accessible
        size="large"
        color={useColors().link}
        accessibilityLabel={label}
      />
      <Text color="textSecondary" isCentered aria-hidden>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
});
