import type { ComponentProps, ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { TextField } from '../../../design-system';
import {
  getSavedLength,
  MAX_LABEL_LENGTH,
  type CardFields,
  type CardText,
} from '../../../domain/cardDraft';
import { collapseWhitespace } from '../../../domain/text';
import { useCardDraftStore } from '../../../hooks/useStores';
import { SymbolSuggestions } from './SymbolSuggestions';

type FieldProps = Pick<
  ComponentProps<typeof TextField>,
  'ref' | 'value' | 'errorMessage' | 'onChangeText'
>;

/** The form validates the text, and the draft store receives each keystroke to persist it. */
function useDraftTextField(control: Control<CardText>, name: keyof CardText): FieldProps {
  const updateFields = useCardDraftStore((state) => state.updateFields);
  const { field, fieldState } = useController({ control, name });
  return {
    ref: field.ref,
    value: field.value,
    errorMessage: fieldState.error?.message,
    onChangeText(text) {
      field.onChange(text);
      updateFields({ [name]: text });
    },
  };
}

interface CardTextFieldsProps {
  control: Control<CardText>;
  fields: CardFields;
}

// No `maxLength`: it counts UTF-16 code units, so it could cut a pasted emoji in half.
export function CardTextFields({ control, fields }: CardTextFieldsProps): ReactElement {
  const labelProps = useDraftTextField(control, 'label');
  const speakTextProps = useDraftTextField(control, 'speakText');
  return (
    <>
      <TextField
        {...labelProps}
        label="Label"
        placeholder="A word or a name"
        hint={`${getSavedLength(fields.label)} / ${MAX_LABEL_LENGTH}`}
        autoCapitalize="words"
        enterKeyHint="done"
      >
        {fields.imageUri === null && (
          <SymbolSuggestions label={fields.label} selectedSymbol={fields.symbol} />
        )}
      </TextField>
      <TextField
        {...speakTextProps}
        label="Spoken text (optional)"
        placeholder={collapseWhitespace(fields.label) || 'Same as the label'}
        enterKeyHint="done"
      />
    </>
  );
}
