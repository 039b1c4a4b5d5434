import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, Text } from '../design-system';

interface InfoRowProps {
  picture: ReactNode;
  title: string;
  text: string;
}

/** A row of a `ListGroup` that holds a paragraph. */
export function InfoRow({ picture, title, text }: InfoRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {picture}
      <View style={styles.text}>
        <Text role="heading" variant="rowTitle">
          {title}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  text: { flex: 1, gap: 2 },
});
