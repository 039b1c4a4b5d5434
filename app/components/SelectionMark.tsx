import type { ReactElement } from 'react';

import { Icon } from '../design-system';

/** The trailing mark of a radio or checkbox row. */
export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  if (isSelected) return <Icon name="checkmark-circle" size={28} color="link" />;
  return <Icon name="ellipse-outline" size={28} color="controlBorder" />;
}
