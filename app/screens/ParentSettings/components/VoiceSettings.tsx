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

function RateSlider(): ReactElement {
  const colors = useColors();
  const applyAndPlaySample = useVoiceSample();
  const savedRate = useSettingsStore(({ settings }) => settings.voiceRate);
  const [displayedRate, setDisplayedRate] = useState(savedRate);
  const rateLabel = displayedRate === 1 ? 'Normal' : `${displayedRate.toFixed(1)}×`;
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
          aria-label="Speaking speed"
          aria-valuemin={VOICE_RATE_RANGE.min * 100}
          aria-valuemax={VOICE_RATE_RANGE.max * 100}
          aria-valuenow={Math.round(displayedRate * 100)}
          aria-valuetext={rateLabel}
          value={savedRate}
          minimumValue={VOICE_RATE_RANGE.min}
          maximumValue={VOICE_RATE_RANGE.max}
          step={0.1}
          tapToSeek
          onValueChange={(rate) => setDisplayedRate(roundRate(rate))}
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
