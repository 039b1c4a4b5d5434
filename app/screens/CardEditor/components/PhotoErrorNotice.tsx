import type { ComponentProps, ReactElement } from 'react';

import { Notice } from '../../../design-system';
import { useCardDraftStore, useStores } from '../../../hooks/useStores';
import type { PhotoError } from '../../../stores/cardDraftStore';

type NoticeText = Pick<ComponentProps<typeof Notice>, 'title' | 'message'>;

function getNoticeText({ source, reason }: PhotoError): NoticeText {
  const sourceName = source === 'camera' ? 'the camera' : 'your photos';
  switch (reason) {
    case 'denied':
      return {
        title: `Tapfinch can't use ${sourceName}`,
        message: 'Allow it in Settings, or save this card with a symbol.',
      };
    case 'unavailable':
      return {
        title: `Couldn't open ${sourceName}`,
        message: 'Add the picture another way, or save this card with a symbol.',
      };
    case 'unreadable':
      return {
        title: "Couldn't read that photo",
        message: 'Try another one. The rest of this card is as you left it.',
      };
    case 'notStored':
      return {
        title: "Couldn't save that photo",
        message: 'This device may be full. Free some space, then try again.',
      };
  }
}

export function PhotoErrorNotice(): ReactElement | null {
  const { services, toast } = useStores();
  const photoError = useCardDraftStore((state) => state.photoError);
  if (!photoError) return null;

  function openSettings(): void {
    services.system
      .openSettings()
      .catch(() => toast.getState().showToast("Couldn't open Settings"));
  }

  const isDenied = photoError.reason === 'denied';
  return (
    <Notice
      {...getNoticeText(photoError)}
      icon={isDenied ? 'lock-closed' : 'alert-circle'}
      tint={isDenied ? 'yellow' : 'coral'}
      action={isDenied ? { label: 'Open Settings', onPress: openSettings } : undefined}
    />
  );
}
