import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AreaKind } from '../../../api/types';
import { Chip, Row } from '../../../components';
import { Field } from '../../../components/Field';
import { AREA_KINDS } from '../../../domain/checklists';

interface KindChipsProps {
  value: AreaKind;
  onChange: (kind: AreaKind) => void;
}

export function KindChips({ value, onChange }: KindChipsProps): ReactElement {
  const { t } = useTranslation(['properties', 'common']);
  return (
    <Field label={t('area.kind')}>
      <Row wrap style={{ rowGap: 0 }}>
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
