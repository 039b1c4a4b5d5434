import type { ReactElement } from 'react';

import { UnreadableState } from '../../components/UnreadableState';
import { ScreenScaffold } from '../../design-system';
import type { ChildScreenProps } from '../../navigators/routes';

/** Replaces parent mode while the settings or the cards are unreadable. */
export function LoadErrorScreen({ navigation }: ChildScreenProps<'LoadError'>): ReactElement {
  return (
    <ScreenScaffold onBack={navigation.goBack}>
      <UnreadableState subject="your data" />
    </ScreenScaffold>
  );
}
