import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { useColors } from '../design-system';

interface StackContainerProps {
  initialState?: InitialState;
  children: ReactNode;
}

export function StackContainer({ initialState, children }: StackContainerProps): ReactElement {
  const { background } = useColors();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };
  return (
    <NavigationContainer theme={theme} initialState={initialState}>
      {children}
    </NavigationContainer>
  );
}
