import { useWindowDimensions } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import type { ExportFormat } from '@/hooks/useTimesheetExport';

import { Button, ButtonRow } from '../Button';

/** Below this width, the full German labels do not fit side by side. */
const MIN_FULL_LABEL_WIDTH = 390;

interface ExportButtonsProps {
  busyFormat?: ExportFormat;
  onExport: (format: ExportFormat) => void;
}

export function ExportButtons({ busyFormat, onExport }: ExportButtonsProps) {
  const { t } = useLocalizer();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_FULL_LABEL_WIDTH;
  const getButtonProps = (format: ExportFormat) => ({
    label: t(isNarrow ? `timesheets.formats.${format}` : `timesheets.export.${format}`),
    accessibilityLabel: t(`timesheets.export.${format}`),
    isBusy: busyFormat === format,
    onPress: () => onExport(format),
  });
  return (
    <ButtonRow>
      <Button variant="outlined" icon="microsoft-excel" {...getButtonProps('xlsx')} />
      <Button icon="file-pdf-box" {...getButtonProps('pdf')} />
    </ButtonRow>
  );
}
