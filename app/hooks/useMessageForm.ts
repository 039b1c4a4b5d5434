import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';

import {
  MAX_MESSAGE_LENGTH,
  MAX_PHRASE_COUNT,
  messageFormSchema,
  type MessageFormValues,
} from '../domain/phrase';
import { countCharacters } from '../domain/text';
import type { AddPhraseResult } from '../stores/phrasesStore';
import { SAVE_FAILURE_MESSAGE } from '../stores/toastStore';
import { useStores } from './useStores';

const REJECTION_MESSAGES: Record<Exclude<AddPhraseResult, 'added' | 'blank'>, string> = {
  duplicate: 'Already saved',
  atLimit: `${MAX_PHRASE_COUNT} phrases is the limit. Delete one in parent settings.`,
  unavailable: SAVE_FAILURE_MESSAGE,
};

interface MessageForm {
  text: string;
  /** Such as "34 / 200". */
  lengthLabel: string;
  /** Set while `text` is too long. The text is kept, so that a paste loses nothing. */
  errorMessage: string | undefined;
  setText(text: string): void;
  /** Shows the result as a toast. Returns `true` if the phrase was added. */
  savePhrase(): boolean;
}

/** The text field shared by the Keyboard and Saved Phrases. */
export function useMessageForm(): MessageForm {
  const { phrases, toast, confirmSave } = useStores();
  const { control } = useForm<MessageFormValues>({
    resolver: zodResolver(messageFormSchema),
    defaultValues: { text: '' },
    mode: 'onChange',
  });
  const { field, fieldState } = useController({ control, name: 'text' });
  return {
    text: field.value,
    lengthLabel: `${countCharacters(field.value.trim())} / ${MAX_MESSAGE_LENGTH}`,
    errorMessage: fieldState.error?.message,
    setText: field.onChange,
    savePhrase() {
      if (fieldState.invalid) return false;
      const result = phrases.getState().addPhrase(field.value);
      if (result === 'added') confirmSave('Phrase saved');
      else if (result !== 'blank') toast.getState().showToast(REJECTION_MESSAGES[result]);
      return result === 'added';
    },
  };
}
