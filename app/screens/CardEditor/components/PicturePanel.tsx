import type { ReactElement } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';

import { getCategoryTint } from '../../../components/categoryTints';
import { PictureCard } from '../../../components/PictureCard';
import {
  Button,
  createStyleHook,
  Icon,
  Panel,
  radii,
  spacing,
  Text,
  useAnnouncement,
  useColors,
} from '../../../design-system';
import { normalizeCardFields, type CardFields } from '../../../domain/cardDraft';
import { useCardDraftStore, useStores } from '../../../hooks/useStores';

const PREVIEW_SOURCE_ID = 'cardPreview';
const PREVIEW_HEIGHT = 148;
const BUSY_LABEL = 'Adding photo…';

interface PicturePanelProps {
  fields: CardFields;
  onPickSymbol: () => void;
}

/** The live preview, which speaks without a usage event, and the picture's sources. */
export function PicturePanel({ fields, onPickSymbol }: PicturePanelProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { speakCard } = useStores().childActions;
  const { isPhotoPending, pickPhoto, updateFields } = useCardDraftStore((state) => state);
  const size = { width: Math.min(132, useWindowDimensions().width * 0.32), height: PREVIEW_HEIGHT };
  const card = { id: PREVIEW_SOURCE_ID, ...normalizeCardFields(fields) };
  const buttonProps = {
    size: 'small',
    variant: 'onSurface',
    isDisabled: isPhotoPending,
    style: styles.source,
  } as const;
  useAnnouncement(isPhotoPending ? BUSY_LABEL : undefined);

  return (
    <Panel style={styles.panel}>
      <View style={size}>
        <PictureCard
          card={card}
          tint={getCategoryTint(card.categoryId)}
          size={size}
          sourceId={PREVIEW_SOURCE_ID}
          accessibleName={`${card.label || 'Card'} preview`}
          onPress={() => speakCard(card)}
        >
          {card.label !== '' && (
            <View style={styles.speakerBadge}>
              <Icon name="volume-high" size={16} color="onTint" />
            </View>
          )}
        </PictureCard>
        {isPhotoPending && (
          <View style={styles.busy}>
            <ActivityIndicator color={colors.link} accessible accessibilityLabel={BUSY_LABEL} />
            <Text variant="caption" isCentered aria-hidden>
              {BUSY_LABEL}
            </Text>
          </View>
        )}
      </View>
      <View style={styles.sources}>
        <Button
          {...buttonProps}
          label="Take photo"
          icon="camera"
          onPress={() => pickPhoto('camera')}
        />
        <Button
          {...buttonProps}
          label="Choose from library"
          icon="image"
          onPress={() => pickPhoto('library')}
        />
        {fields.imageUri === null ? (
          <Button {...buttonProps} label="Pick a symbol" icon="happy" onPress={onPickSymbol} />
        ) : (
          <Button
            {...buttonProps}
            label="Remove photo"
            icon="trash"
            onPress={() => updateFields({ imageUri: null })}
          />
        )}
      </View>
    </Panel>
  );
}

const useStyles = createStyleHook((colors) => ({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 10,
    padding: spacing.md,
  },
  sources: { flexGrow: 1, flexShrink: 1, flexBasis: 140, gap: spacing.sm },
  source: { justifyContent: 'flex-start', paddingHorizontal: spacing.md },
  speakerBadge: {
    position: 'absolute',
    top: 6,
    right: 6,
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.controlOnTint,
  },
  busy: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.controlBackground,
  },
}));
