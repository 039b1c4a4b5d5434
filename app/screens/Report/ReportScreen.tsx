import { useState, type ReactElement } from 'react';

import { Button, ScreenScaffold } from '../../design-system';
import { useStores } from '../../hooks/useStores';
import type { ParentScreenProps } from '../../navigators/routes';
import { ReportPreview } from './components/ReportPreview';

export function ReportScreen({ navigation, route }: ParentScreenProps<'Report'>): ReactElement {
  const { fileName, text } = route.params;
  const { services, toast } = useStores();
  // Android rejects a second share call while one is open.
  const [isSharing, setIsSharing] = useState(false);

  // The share promise also resolves on cancel, so success shows no message.
  async function shareReport(): Promise<void> {
    setIsSharing(true);
    try {
      if (await services.sharing.isAvailable())
        await services.sharing.shareTextFile(fileName, text);
      else toast.getState().showToast("Sharing isn't available on this device");
    } catch {
      toast.getState().showToast("Couldn't share the report");
    } finally {
      setIsSharing(false);
    }
  }

  return (
    <ScreenScaffold
      title="Report"
      description="This is exactly what will be shared. You choose who gets it."
      onBack={navigation.goBack}
      footer={<Button label="Share" icon="share" isDisabled={isSharing} onPress={shareReport} />}
    >
      <ReportPreview text={text} />
    </ScreenScaffold>
  );
}
