import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, spacing, Text, ToastOutlet } from '../design-system';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { SymbolImage } from './SymbolImage';

interface ChildHeaderProps {
  title: string;
  symbol: string;
  onBack: () => void;
  /** The page controls of a compact board. */
  children?: ReactNode;
}

export function ChildHeader({ title, symbol, onBack, children }: ChildHeaderProps): ReactElement {
  const { headerHeight, isCompact } = useScreenLayout();
  return (
    <View style={[styles.header, { height: headerHeight }]}>
      <Button
        label="Back"
        icon="arrow-back"
        variant="secondary"
        size={isCompact ? 'icon' : 'large'}
        isTolerant
        onPress={onBack}
        style={{ minWidth: isCompact ? headerHeight : 104 }}
      />
      <View style={[styles.content, !isCompact && styles.regularContent]}>
        <SymbolImage name={symbol} size={isCompact ? 28 : 36} />
        <Text
          role="heading"
          variant={isCompact ? 'rowTitle' : 'heading'}
          numberOfLines={2}
          allowFontScaling={false}
          style={isCompact ? styles.compactTitle : styles.title}
        >
          {title}
        </Text>
        {children}
        <ToastOutlet />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.sm },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  regularContent: { justifyContent: 'flex-end', gap: spacing.sm, paddingRight: spacing.sm },
  title: { flexShrink: 1 },
  compactTitle: { flex: 1 },
});
