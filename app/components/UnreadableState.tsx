import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';

/** Shown instead of a record whose stored value could not be read. */
export function UnreadableState({ subject }: { subject: string }): ReactElement {
  return (
    <EmptyState
      tint="coral"
      title={`Couldn't load ${subject}`}
      message="Nothing has been changed or deleted. Close Tapfinch completely, then open it again."
    />
  );
}
