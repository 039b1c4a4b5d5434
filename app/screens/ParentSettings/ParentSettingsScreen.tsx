import type { ReactElement } from 'react';

import {
  Button,
  IconTile,
  ListGroup,
  ListRow,
  Notice,
  ScreenScaffold,
  SectionTitle,
} from '../../design-system';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useCardDraftStore, useParentSessionStore, useSettingsStore } from '../../hooks/useStores';
import type { ParentScreenProps } from '../../navigators/routes';
import { BoardSettings } from './components/BoardSettings';
import { ContentLinks } from './components/ContentLinks';
import { VoiceSettings } from './components/VoiceSettings';

export function ParentSettingsScreen(props: ParentScreenProps<'ParentSettings'>): ReactElement {
  const { navigate } = props.navigation;
  const hasPin = useSettingsStore(({ settings }) => settings.pinHash !== null);
  const exitParentMode = useParentSessionStore((state) => state.exitParentMode);
  const openNewDraft = useCardDraftStore((state) => state.openNewDraft);
  useAndroidBack(exitParentMode);

  function createCard(): void {
    openNewDraft();
    navigate('CardEditor');
  }

  return (
    <ScreenScaffold
      title="Parent Settings"
      headerAction={
        <Button
          label="Exit parent mode"
          icon="lock-closed"
          size="small"
          variant="secondary"
          onPress={exitParentMode}
        />
      }
      footer={<Button label="New card" icon="add" onPress={createCard} />}
    >
      {!hasPin && (
        <Notice
          icon="lock-open"
          title="No PIN yet"
          message="Anyone who holds the lock can change these settings."
          action={{ label: 'Set a PIN', onPress: () => navigate('ChangePin') }}
        />
      )}
      <ContentLinks onNavigate={navigate} />
      <SectionTitle title="Board" />
      <BoardSettings />
      <SectionTitle title="Voice" />
      <VoiceSettings onOpenVoicePicker={() => navigate('VoicePicker')} />
      <SectionTitle title="Help and privacy" />
      <ListGroup>
        <ListRow
          title={hasPin ? 'Change PIN' : 'Set parent PIN'}
          leading={<IconTile icon="keypad" tint="coral" />}
          onPress={() => navigate('ChangePin')}
        />
        <ListRow
          title="Getting started"
          subtitle="Tips for the first days"
          leading={<IconTile icon="bulb" tint="yellow" />}
          onPress={() => navigate('GettingStarted')}
        />
        <ListRow
          title="Privacy and credits"
          leading={<IconTile icon="shield-checkmark" tint="lime" />}
          onPress={() => navigate('Privacy')}
        />
      </ListGroup>
    </ScreenScaffold>
  );
}
