import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useScreenLayout } from '../hooks/useScreenLayout';

/** The column above the Quick Words bar. */
export function ChildScreen({ children }: { children: ReactNode }): ReactElement {
  const { gutter, gap } = useScreenLayout();
  return (
    <View style={{ flex: 1, gap, paddingHorizontal: gutter, paddingVertical: gap }}>
      {children}
    </View>
  );
}
