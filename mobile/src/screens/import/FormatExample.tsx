import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListGroup, Row, Text } from '../../components';
import { getSampleRows } from '../../domain/checklistImport/sampleFile';
import { useLanguage } from '../../i18n';
import { spacing } from '../../theme';

const ROW_COUNT = 3;
const COLUMN_WEIGHTS = [2, 4, 2];

/** The first rows of the sample file. */
export function FormatExample(): ReactElement {
  const rows = getSampleRows(useLanguage()).slice(0, ROW_COUNT);
  return (
    <ListGroup>
      {rows.map((cells, rowIndex) => (
        <Row key={rowIndex} style={styles.row}>
          {cells.map((text, columnIndex) => (
            <Text
              key={columnIndex}
              variant={rowIndex === 0 ? 'label' : 'secondary'}
              style={{ flex: COLUMN_WEIGHTS[columnIndex] }}
            >
              {text}
            </Text>
          ))}
        </Row>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.lg, paddingVertical: 10 } });
