import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';

import { sizes, spacing } from '../tokens/dimensions';
import { Button } from './Button';
import { FormScrollView } from './FormScrollView';
import { Text } from './Text';
import { ToastOutlet } from './Toast';

interface ScreenScaffoldProps {
  title?: string;
  description?: string;
  onBack?: () => void;
  /** A control at the end of the top bar. */
  headerAction?: ReactNode;
  /** Stays above the keyboard and does not scroll. */
  footer?: ReactNode;
  children?: ReactNode;
}

function ScreenFrame(props: ScreenScaffoldProps): ReactElement {
  const { onBack, headerAction, footer, children } = props;
  return (
    <View style={styles.frame}>
      <View style={[styles.column, styles.topBar]}>
        {onBack && (
          <Button label="Back" icon="arrow-back" size="icon" variant="secondary" onPress={onBack} />
        )}
        <View style={styles.topBarEnd}>
          {headerAction}
          <ToastOutlet />
        </View>
      </View>
      {children}
      {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
    </View>
  );
}

function ScreenTitle({ title, description }: ScreenScaffoldProps): ReactElement | null {
  if (!title) return null;
  return (
    <View style={styles.title}>
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
      {description && <Text color="textSecondary">{description}</Text>}
    </View>
  );
}

/** The layout of every parent screen: top bar, large title, scrolling content and footer. */
export function ScreenScaffold({ children, ...props }: ScreenScaffoldProps): ReactElement {
  return (
    <ScreenFrame {...props}>
      <FormScrollView contentStyle={[styles.column, styles.content]}>
        <ScreenTitle {...props} />
        {children}
      </FormScrollView>
    </ScreenFrame>
  );
}

interface ListScaffoldProps<Item> extends ScreenScaffoldProps {
  list: Pick<FlatListProps<Item>, 'data' | 'renderItem' | 'ListEmptyComponent'>;
}

/** A `ScreenScaffold` whose `children` are followed by a virtualized `list`. */
export function ListScaffold<Item>({
  list,
  children,
  ...props
}: ListScaffoldProps<Item>): ReactElement {
  return (
    <ScreenFrame {...props}>
      <FlatList
        {...list}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <ScreenTitle {...props} />
            {children}
          </View>
        }
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, styles.listContent]}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: sizes.maxColumnWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  topBar: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  topBarEnd: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'flex-end' },
  title: { gap: spacing.xs },
  content: { gap: spacing.md, paddingBottom: spacing.lg },
  listHeader: { gap: spacing.md, paddingBottom: spacing.md },
  listContent: { flexGrow: 1, paddingBottom: spacing.lg },
  footer: { gap: spacing.sm, paddingVertical: spacing.md },
});
