import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AreaKind } from '../../../api/types';
import { Chip, Field, Row } from '../../../components';
import { AREA_KINDS } from '../../../domain/checklists';
import { spacing } from '../../../theme';

interface KindChipsProps {
  value: AreaKind;
  onChange: (kind: AreaKind) => void;
}

export function KindChips({ value, onChange }: KindChipsProps): ReactElement {
  const { t } = useTranslation(['properties', 'common']);
  return (
    <Field label={t('area.kind')}>
      <Row wrap style={{ rowGap: spacing.xs }}>
        {AREA_KINDS.map((kind) => (
          <Chip
            key={kind}
            label={t(`common:areaKind.${kind}`)}
            selected={kind === value}
            onPress={() => onChange(kind)}
          />
        ))}
      </Row>
    </Field>
  );
}
