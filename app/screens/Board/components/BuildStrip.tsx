import { memo, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { getCategoryTint } from '../../../components/categoryTints';
import { PictureCard } from '../../../components/PictureCard';
import { SpeakingOutline } from '../../../components/SpeakingOutline';
import { createStyleHook, radii, spacing, Text } from '../../../design-system';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import { useBuildStripStore } from '../../../hooks/useStores';
import { SENTENCE_SOURCE_ID, type StripEntry } from '../../../stores/buildStripStore';
import { BuildStripButtons } from './BuildStripButtons';

const STRIP_PADDING = 6;

const StripChip = memo(function StripChip({ entry }: { entry: StripEntry }): ReactElement {
  const removeEntry = useBuildStripStore((state) => state.removeEntry);
  const height = useScreenLayout().stripHeight - 2 * STRIP_PADDING;
  const size = { width: Math.max(64, Math.round(height * 0.7)), height };
  return (
    <View style={size}>
      <PictureCard
        card={entry.card}
        tint={getCategoryTint(entry.card.categoryId)}
        size={size}
        accessibleName={`${entry.card.label}, remove from sentence`}
        onPress={() => removeEntry(entry.id)}
      />
    </View>
  );
});

export function BuildStrip(): ReactElement {
  const styles = useStyles();
  const { stripHeight } = useScreenLayout();
  const entries = useBuildStripStore((state) => state.entries);
  const scrollViewRef = useRef<ScrollView>(null);
  const contentWidthRef = useRef(0);

  // Removing an earlier chip must not move the chips that the child is looking at.
  function scrollToNewestChip(contentWidth: number): void {
    if (contentWidth > contentWidthRef.current) scrollViewRef.current?.scrollToEnd();
    contentWidthRef.current = contentWidth;
  }

  return (
    <View style={[styles.strip, { height: stripHeight }]}>
      {entries.length === 0 ? (
        <Text
          variant="secondary"
          color="textSecondary"
          maxFontSizeMultiplier={1.2}
          style={styles.hint}
        >
          Tap cards to build a sentence
        </Text>
      ) : (
        <ScrollView
          ref={scrollViewRef}
          horizontal
          alwaysBounceHorizontal={false}
          showsHorizontalScrollIndicator={false}
          onContentSizeChange={scrollToNewestChip}
          style={styles.chips}
          contentContainerStyle={styles.chipRow}
        >
          {entries.map((entry) => (
            <StripChip key={entry.id} entry={entry} />
          ))}
        </ScrollView>
      )}
      <BuildStripButtons isDisabled={entries.length === 0} />
      <SpeakingOutline sourceId={SENTENCE_SOURCE_ID} borderRadius={radii.card} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  strip: {
    flexDirection: 'row',
    gap: STRIP_PADDING,
    padding: STRIP_PADDING,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  hint: { flex: 1, alignSelf: 'center', paddingHorizontal: spacing.md },
  chips: { flex: 1, borderRadius: radii.input },
  chipRow: { gap: STRIP_PADDING },
}));
