import { useMemo, type ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { createGroupRows, type GroupedRow } from '../../components/groupedRows';
import { ListSectionTitle } from '../../components/ListSectionTitle';
import { SelectionMark } from '../../components/SelectionMark';
import { VOICE_INSTALL_ADVICE } from '../../components/soundAdvice';
import {
  Button,
  IconTile,
  ListGroup,
  ListGroupItem,
  ListRow,
  ListScaffold,
  LoadingState,
} from '../../design-system';
import { useSettingsStore, useSpeechStore, useStores } from '../../hooks/useStores';
import { useVoiceSample } from '../../hooks/useVoiceSample';
import type { ParentScreenProps } from '../../navigators/routes';
import { DEFAULT_VOICE_NAME, groupVoices, type NamedVoice } from '../../services/voiceGroups';

interface VoiceRowProps {
  voiceId: string | null;
  name: string;
  detail: string | undefined;
  isSelected: boolean;
}

function VoiceRow({ voiceId, name, detail, isSelected }: VoiceRowProps): ReactElement {
  const applyAndPlaySample = useVoiceSample();
  return (
    <ListRow
      role="radio"
      title={name}
      subtitle={detail}
      isChecked={isSelected}
      leading={<IconTile icon="volume-high" tint={isSelected ? 'orange' : 'teal'} />}
      trailing={<SelectionMark isSelected={isSelected} />}
      onPress={() => applyAndPlaySample({ voiceId })}
    />
  );
}

function NoVoicesState(): ReactElement {
  const { speech, toast } = useStores();

  function reloadVoices(): void {
    toast.getState().showToast('Looking for voices…');
    speech.getState().prepareEngine();
  }

  return (
    <EmptyState tint="teal" isSmall title="No voices found" message={VOICE_INSTALL_ADVICE}>
      <Button label="Look again" icon="refresh" onPress={reloadVoices} />
    </EmptyState>
  );
}

export function VoicePickerScreen({ navigation }: ParentScreenProps<'VoicePicker'>): ReactElement {
  const voices = useSpeechStore((state) => state.voices);
  const voiceId = useSettingsStore(({ settings }) => settings.voiceId);
  const isDefaultSelected = !voices?.some(({ id }) => id === voiceId);
  const rows = useMemo(
    () =>
      groupVoices(voices ?? []).flatMap((group) =>
        createGroupRows(group.languageName, group.languageName, group.voices),
      ),
    [voices],
  );

  function renderRow({ item: row }: { item: GroupedRow<string, NamedVoice> }): ReactElement {
    if (row.type === 'header') return <ListSectionTitle title={row.group} />;
    const { id, name, regionName } = row.item;
    return (
      <ListGroupItem isFirst={row.isFirst} isLast={row.isLast}>
        <VoiceRow voiceId={id} name={name} detail={regionName} isSelected={id === voiceId} />
      </ListGroupItem>
    );
  }

  return (
    <ListScaffold
      title="Voice"
      description="Tap a voice to hear it and use it."
      onBack={navigation.goBack}
      list={{
        data: rows,
        renderItem: renderRow,
        ListEmptyComponent:
          voices === null ? <LoadingState label="Looking for voices" /> : <NoVoicesState />,
      }}
    >
      <ListGroup>
        <VoiceRow
          voiceId={null}
          name={DEFAULT_VOICE_NAME}
          detail="Chosen by this device"
          isSelected={isDefaultSelected}
        />
      </ListGroup>
    </ListScaffold>
  );
}
