import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { SectionTitle, spacing } from '../design-system';

/** A `SectionTitle` with its own spacing, for a virtualized list whose rows have no gap. */
export function ListSectionTitle(props: ComponentProps<typeof SectionTitle>): ReactElement {
  return (
    <View style={{ paddingVertical: spacing.sm }}>
      <SectionTitle {...props} />
    </View>
  );
}
