import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, Text, tints, type Tint } from '../design-system';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { SymbolImage } from './SymbolImage';

interface EmptyStateProps {
  title: string;
  message: string;
  symbol?: string;
  tint?: Tint;
  /** Uses a smaller picture, for a part of a screen. */
  isSmall?: boolean;
  /** The action that resolves the state. */
  children?: ReactNode;
}

/** Fills the remaining space with a picture, what happened, and what to do next. */
export function EmptyState({
  title,
  message,
  symbol = 'finch',
  tint = 'orange',
  isSmall = false,
  children,
}: EmptyStateProps): ReactElement {
  const diameter = useScreenLayout().isCompact || isSmall ? 104 : 168;
  const discStyle = { width: diameter, height: diameter, backgroundColor: tints[tint] };
  return (
    <View style={styles.container}>
      <View style={[styles.disc, discStyle]}>
        <SymbolImage name={symbol} size={diameter * 0.68} />
      </View>
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: 84,
  },
  message: { maxWidth: 360, marginBottom: spacing.md },
});
