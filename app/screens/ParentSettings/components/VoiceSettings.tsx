import Slider from '@react-native-community/slider';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SymbolImage } from '../../../components/SymbolImage';
import {
  IconTile,
  ListGroup,
  ListRow,
  sizes,
  spacing,
  Text,
  useColors,
} from '../../../design-system';
import { VOICE_RATE_RANGE } from '../../../domain/settings';
import { useSettingsStore, useSpeechStore } from '../../../hooks/useStores';
import { useVoiceSample } from '../../../hooks/useVoiceSample';
import { DEFAULT_VOICE_NAME, groupVoices } from '../../../services/voiceGroups';

/** The native slider reports single-precision values, such as 0.699999988. */
function roundRate(rate: number): number {
  return Math.round(rate * 10) / 10;
}

/** Accessibility range values are integers. */
function toPercent(rate: number): number {
  return Math.round(rate * 100);
}

function RateSlider(): ReactElement {
  const colors = useColors();
  const applyAndPlaySample = useVoiceSample();
  const { settings, updateSettings } = useSettingsStore((state) => state);
  // The slider tracks its own position; updating `value` during a slide would move the thumb.
  const [initialRate] = useState(settings.voiceRate);
  const rateLabel = settings.voiceRate === 1 ? 'Normal' : `${settings.voiceRate.toFixed(1)}×`;
  return (
    <View style={styles.rate}>
      <View style={styles.row}>
        <Text variant="rowTitle" style={styles.fill}>
          Speaking speed
        </Text>
        <Text variant="label" color="textSecondary">
          {rateLabel}
        </Text>
      </View>
      <View style={styles.row}>
        <SymbolImage name="turtle" size={32} />
        <Slider
          accessibilityLabel="Speaking speed"
          accessibilityValue={{ text: rateLabel }}
          aria-valuemin={toPercent(VOICE_RATE_RANGE.min)}
          aria-valuemax={toPercent(VOICE_RATE_RANGE.max)}
          aria-valuenow={toPercent(settings.voiceRate)}
          value={initialRate}
          minimumValue={VOICE_RATE_RANGE.min}
          maximumValue={VOICE_RATE_RANGE.max}
          step={0.1}
          tapToSeek
          // A screen reader changes the value without completing a slide.
          onValueChange={(rate) => updateSettings({ voiceRate: roundRate(rate) })}
          onSlidingComplete={(rate) => applyAndPlaySample({ voiceRate: roundRate(rate) })}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.controlBorder}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
        <SymbolImage name="rabbit" size={32} />
      </View>
    </View>
  );
}

export function VoiceSettings(props: { onOpenVoicePicker: () => void }): ReactElement {
  const voiceId = useSettingsStore(({ settings }) => settings.voiceId);
  const voices = useSpeechStore((state) => state.voices);
  const voiceName = useMemo(() => {
    if (voiceId === null || voices === null) return undefined;
    const namedVoices = groupVoices(voices).flatMap((group) => group.voices);
    return namedVoices.find(({ id }) => id === voiceId)?.name;
  }, [voices, voiceId]);

  return (
    <ListGroup>
      <ListRow
        title="Voice"
        subtitle={voiceName ?? DEFAULT_VOICE_NAME}
        leading={<IconTile icon="volume-high" tint="teal" />}
        onPress={props.onOpenVoicePicker}
      />
      <RateSlider />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  rate: { gap: spacing.xs, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  slider: { flex: 1, height: sizes.touchTarget },
});
