import { useState, type ReactElement } from 'react';

import licenses from '../../assets/licenses.json';
import { InfoRow } from '../../components/InfoRow';
import {
  Dialog,
  IconTile,
  ListGroup,
  ListRow,
  ScreenScaffold,
  SectionTitle,
  Text,
} from '../../design-system';
import { useStores } from '../../hooks/useStores';
import type { ParentScreenProps } from '../../navigators/routes';

const PRIVACY_FACTS = [
  {
    icon: 'cloud-offline',
    tint: 'green',
    title: 'Nothing is collected',
    text: 'Tapfinch has no account, ads or tracking, and never uses the internet. Words are spoken by the voice installed on this device.',
  },
  {
    icon: 'phone-portrait',
    tint: 'blue',
    title: 'What this device stores',
    text: 'Your cards and photos, schedules, saved phrases and settings, a year of taps, and the dates of streaks. Typed messages are counted, but their words are not kept. The PIN is stored scrambled.',
  },
  {
    icon: 'warning',
    tint: 'yellow',
    title: 'There is no backup',
    text: 'Your cards exist only on this device and are left out of cloud backups. If it is lost or reset, or Tapfinch is deleted, they are lost with it.',
  },
  {
    icon: 'share',
    tint: 'purple',
    title: 'You choose what is shared',
    text: 'A progress report leaves this device only when you share it, through the app that you pick.',
  },
] as const;

export function PrivacyScreen({ navigation }: ParentScreenProps<'Privacy'>): ReactElement {
  const { appVersion } = useStores().services.system;
  const [openLicense, setOpenLicense] = useState<(typeof licenses)[number] | null>(null);
  return (
    <ScreenScaffold title="Privacy and credits" onBack={navigation.goBack}>
      <ListGroup>
        {PRIVACY_FACTS.map(({ icon, tint, title, text }) => (
          <InfoRow
            key={title}
            picture={<IconTile icon={icon} tint={tint} />}
            title={title}
            text={text}
          />
        ))}
      </ListGroup>
      <SectionTitle title="Credits" />
      <ListGroup>
        {licenses.map((license) => (
          <ListRow
            key={license.name}
            title={license.name}
            subtitle={license.summary}
            leading={<IconTile icon="document-text" tint="orange" />}
            onPress={() => setOpenLicense(license)}
          />
        ))}
      </ListGroup>
      <Text variant="secondary" color="textSecondary" isCentered>
        {`Tapfinch ${appVersion}`}
      </Text>
      {openLicense && (
        <Dialog
          title={openLicense.name}
          dismissLabel="Close"
          onDismiss={() => setOpenLicense(null)}
        >
          <Text variant="secondary">{openLicense.paragraphs.join('\n\n')}</Text>
        </Dialog>
      )}
    </ScreenScaffold>
  );
}
