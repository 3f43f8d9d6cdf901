import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Sortable from 'react-native-sortables';

import {
  ActionSheet,
  GroupItem,
  Icon,
  Row,
  Touchable,
  type GroupPosition,
  type MenuItem,
} from '../../../components';
import { touchTarget } from '../../../theme';
import { NumberedLabel } from './NumberedLabel';

interface SortableRowProps {
  label: string;
  number: number;
  position: GroupPosition;
  /** Offered in a sheet on a tap, and as the row's screen reader actions. */
  actions: MenuItem[];
  hasHandle: boolean;
}

export function SortableRow({
  label,
  number,
  position,
  actions,
  hasHandle,
}: SortableRowProps): ReactElement {
  const { t } = useTranslation('properties');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const enabledActions = actions.filter((action) => !action.disabled);
  return (
    <GroupItem position={position}>
      <Row gap={0} align="stretch">
        <Touchable
          aria-label={label}
          accessibilityHint={t('sorting.hint')}
          accessibilityActions={enabledActions.map((action) => ({
            name: action.label,
            label: action.label,
          }))}
          onAccessibilityAction={({ nativeEvent }) =>
            enabledActions.find((action) => action.label === nativeEvent.actionName)?.onPress()
          }
          onPress={() => setIsMenuOpen(true)}
          style={styles.content}
        >
          <NumberedLabel number={number} label={label} />
        </Touchable>
        {hasHandle && (
          <Sortable.Handle style={styles.handle}>
            <Icon name="drag-horizontal-variant" color="textSecondary" />
          </Sortable.Handle>
        )}
      </Row>
      {isMenuOpen && (
        <ActionSheet title={label} items={actions} onClose={() => setIsMenuOpen(false)} />
      )}
    </GroupItem>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, minWidth: 0 },
  handle: { alignItems: 'center', justifyContent: 'center', width: touchTarget.main },
});
