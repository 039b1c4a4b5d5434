import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../design-system';
import { useSpeechStore } from '../hooks/useStores';

interface SpeakingOutlineProps {
  sourceId: string;
  borderRadius: number;
}

/** Marks its parent while `sourceId` is spoken. It subscribes alone, so no card re-renders. */
export function SpeakingOutline(props: SpeakingOutlineProps): ReactElement | null {
  const { sourceId, borderRadius } = props;
  const styles = useStyles();
  const isSpeaking = useSpeechStore(({ activeRequest }) => activeRequest?.sourceId === sourceId);
  if (!isSpeaking) return null;
  return <View testID="speaking-outline" style={[styles.outline, { borderRadius }]} />;
}

// The accent ring stays visible where the dark border meets a dark background.
const useStyles = createStyleHook((colors) => ({
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 3,
    borderColor: colors.onTint,
    outlineWidth: 3,
    outlineStyle: 'solid',
    outlineColor: colors.accent,
    pointerEvents: 'none',
  },
}));
