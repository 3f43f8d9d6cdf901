import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AreaKind } from '../../api/types';
import { getNoteSuggestions } from '../../domain/noteSuggestions';
import { SuggestionChips } from './SuggestionChips';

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
  const suggestions = getNoteSuggestions(recentNotes, commonDefects);
  return <SuggestionChips suggestions={suggestions} note={note} onChange={onChange} />;
}
