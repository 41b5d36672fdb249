import type { ComponentProps } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { sumBy } from '@/domain/collections';
import type { Timesheet, TimesheetRow } from '@/domain/timesheet';
import type { Localizer } from '@/locales/localizer';
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

import { Card } from '../Card';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { listTableColumns, type TableColumn } from './sheetTableColumns';

const ROW_PADDING = spacing.sm;
const MIN_LANDSCAPE_WIDTH = 520;

function Cell({ column, ...textProps }: { column: TableColumn } & ComponentProps<typeof Text>) {
  const paddingLeft = column.key === 'description' ? spacing.sm : 0;
  return (
    <Text align={column.align} style={{ flex: column.minWidth, paddingLeft }} {...textProps} />
  );
}

interface DayRowProps {
  row: TimesheetRow;
  columns: TableColumn[];
  localizer: Localizer;
  onPress?: (row: TimesheetRow) => void;
}

function DayRow({ row, columns, localizer, onPress }: DayRowProps) {
  const styles = useStyles();
  const holiday = row.holiday && localizer.t(`sheet.holidays.${row.holiday}`);
  const isDayOff = row.isWeekend || holiday !== undefined;
  const cells = columns.map((column) => ({ column, text: column.formatRow(row) }));
  const figures = cells
    .filter(({ column, text }) => text !== '' && column.key !== 'date' && column.key !== 'weekday')
    .map(({ column, text }) => `${column.label} ${text}`);
  const label = [localizer.formatLongDay(row.date), holiday, ...figures].filter(Boolean).join(', ');
  const color = isDayOff && !row.work ? 'onSurfaceVariant' : 'onSurface';

  return (
    <Touchable
      role={onPress ? 'button' : 'row'}
      aria-label={label}
      disabled={!onPress}
      onPress={() => onPress?.(row)}
      style={[styles.row, isDayOff && styles.dayOff]}
    >
      <View style={styles.cells}>
        {cells.map(({ column, text }) => (
          <Cell
            key={column.key}
            column={column}
            variant={column.isBold ? 'secondaryStrong' : 'secondary'}
            color={color}
          >
            {text}
          </Cell>
        ))}
      </View>
      {holiday && <Text variant="small">{holiday}</Text>}
    </Touchable>
  );
}

interface SheetTableProps {
  timesheet: Timesheet;
  localizer: Localizer;
  /** Defaults to all of the sheet's rows. */
  rows?: TimesheetRow[];
  onPressRow?: (row: TimesheetRow) => void;
}

/** Scrolls sideways if the columns, or large text, need more than the screen's width. */
export function SheetTable({
  timesheet,
  localizer,
  rows = timesheet.rows,
  onPressRow,
}: SheetTableProps) {
  const styles = useStyles();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const columns = listTableColumns(timesheet, localizer);
  const contentWidth = sumBy(columns, (column) => column.minWidth) * fontScale + 2 * ROW_PADDING;
  const isLandscape = timesheet.template?.orientation === 'landscape';
  const width = isLandscape ? Math.max(contentWidth, MIN_LANDSCAPE_WIDTH) : contentWidth;
  const totalLabelColumn = columns.find((column) => column.total === '');

  return (
    <Card isFlush>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        contentContainerStyle={styles.stretched}
      >
        <View style={[styles.stretched, { width }]}>
          <View style={[styles.cells, styles.header]}>
            {columns.map((column) => (
              <Cell key={column.key} column={column} variant="smallStrong" color="onSurfaceVariant">
                {column.label}
              </Cell>
            ))}
          </View>
          {rows.map((row) => (
            <DayRow
              key={row.date}
              row={row}
              columns={columns}
              localizer={localizer}
              onPress={onPressRow}
            />
          ))}
          {rows.length < timesheet.rows.length && (
            <Text variant="secondary" aria-hidden style={styles.omission}>
              …
            </Text>
          )}
          <View accessible style={[styles.cells, styles.totals]}>
            {columns.map((column) => (
              <Cell key={column.key} column={column} variant="secondaryStrong">
                {column === totalLabelColumn ? localizer.t('sheet.total') : column.total}
              </Cell>
            ))}
          </View>
        </View>
      </ScrollView>
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  stretched: { flexGrow: 1 },
  cells: { flexDirection: 'row', alignItems: 'center' },
  header: { paddingHorizontal: ROW_PADDING, paddingVertical: 10 },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: ROW_PADDING,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderColor: palette.outlineVariant,
  },
  dayOff: { backgroundColor: palette.surfaceVariant },
  omission: { paddingHorizontal: ROW_PADDING, paddingBottom: spacing.xs },
  totals: {
    paddingHorizontal: ROW_PADDING,
    paddingVertical: spacing.md,
    borderTopWidth: 2,
    borderColor: palette.onSurface,
  },
}));
