import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AreaKind } from '../../api/types';
import { Chip, ChipRow } from '../../components';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import {
  getNoteSuggestions,
  includesSuggestion,
  toggleSuggestion,
} from '../../domain/noteSuggestions';

const COMMON_DEFECTS = {
  office: ['dust', 'stains', 'bin', 'fingerMarks', 'streaks', 'cobwebs'],
  restroom: ['limescale', 'streaks', 'dust', 'empty', 'odour', 'dirt'],
  stairwell: ['dust', 'dirt', 'cobwebs', 'litter', 'fingerMarks', 'streaks'],
  kitchen: ['grease', 'foodResidue', 'limescale', 'stains', 'bin', 'odour'],
  other: ['dust', 'dirt', 'stains', 'streaks', 'litter', 'cobwebs'],
} as const satisfies Record<AreaKind, string[]>;

interface NoteChipsProps {
  note: string;
  recentNotes: string[];
  areaKind: AreaKind;
  onChange: (note: string) => void;
}

export function NoteChips({ note, recentNotes, areaKind, onChange }: NoteChipsProps): ReactElement {
  const { t } = useTranslation('inspection');
  const commonDefects = COMMON_DEFECTS[areaKind].map((name) => t(`commonDefect.${name}`));
  return (
    <ChipRow>
      {getNoteSuggestions(recentNotes, commonDefects).map((suggestion) => (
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
