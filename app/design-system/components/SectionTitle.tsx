import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../tokens/dimensions';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  detail?: string;
  actions?: ReactNode;
}

export function SectionTitle({ title, detail, actions }: SectionTitleProps): ReactElement {
  return (
    <View style={[styles.row, !actions && styles.textOnly]}>
      <View style={styles.title}>
        <Text role="heading" variant="overline" color="textSecondary">
          {title}
        </Text>
        {detail && (
          <Text variant="secondary" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.xs,
  },
  textOnly: { paddingTop: spacing.md },
  title: { flexGrow: 1 },
  actions: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
});
