import type { ReactElement } from 'react';

import { Chip, ChipRow } from '../../components';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import { includesSuggestion, toggleSuggestion } from '../../domain/noteSuggestions';

interface SuggestionChipsProps {
  suggestions: string[];
  note: string;
  onChange: (note: string) => void;
}

/** Each chip adds its text to `note`, or removes it again. */
export function SuggestionChips({
  suggestions,
  note,
  onChange,
}: SuggestionChipsProps): ReactElement {
  return (
    <ChipRow>
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion}
          label={suggestion}
          selected={includesSuggestion(note, suggestion)}
          onPress={() => onChange(toggleSuggestion(note, suggestion).slice(0, MAX_NOTE_LENGTH))}
        />
      ))}
    </ChipRow>
  );
}
