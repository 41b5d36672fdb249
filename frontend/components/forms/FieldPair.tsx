import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Fill, Row } from '../Row';

export function FieldPair({ children }: { children: [ReactNode, ReactNode] }) {
  return (
    <Row gap={spacing.md} style={styles.row}>
      <Fill>{children[0]}</Fill>
      <Fill>{children[1]}</Fill>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
