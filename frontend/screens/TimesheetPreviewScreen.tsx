import { StackHeader } from '@/components/layouts/Header';
import { HeaderMenu } from '@/components/layouts/HeaderMenu';
import { ScrollScreen } from '@/components/layouts/Screen';
import { NameDialog } from '@/components/modals/NameDialog';
import { ExportButtons } from '@/components/timesheets/ExportButtons';
import { MonthCheckCard } from '@/components/timesheets/MonthCheckCard';
import { SheetDays } from '@/components/timesheets/SheetDays';
import { SignatureArea } from '@/components/timesheets/SignatureArea';
import { OtherStatusButtons, StatusCard } from '@/components/timesheets/StatusControls';
import { TotalsCard } from '@/components/timesheets/TotalsCard';
import type { Signer } from '@/domain/signing';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useNameRequirement } from '@/hooks/useNameRequirement';
import { useTimesheetExport } from '@/hooks/useTimesheetExport';
import { useTimesheet } from '@/hooks/useTimesheets';
import type { ScreenProps } from '@/navigation/routes';

export function TimesheetPreviewScreen({ route, navigation }: ScreenProps<'TimesheetPreview'>) {
  const { customerId, month } = route.params;
  const { t, formatMonth } = useLocalizer();
  const timesheet = useTimesheet(route.params);
  const { exportFile, busyFormat } = useTimesheetExport(route.params);
  const { runWithName, nameDialogProps } = useNameRequirement();
  const sign = (signer: Signer) =>
    runWithName(() => navigation.navigate('Signature', { customerId, month, signer }));

  const menu = (
    <HeaderMenu
      title={t('sheet.title')}
      actions={[
        {
          label: t('signing.sign.freelancer'),
          icon: 'draw-pen',
          onPress: () => sign('freelancer'),
        },
        {
          label: t('signing.sign.customer'),
          icon: 'account-edit-outline',
          onPress: () => sign('customer'),
        },
        {
          label: t('template.adjust'),
          icon: 'table-large',
          onPress: () => navigation.navigate('TemplateReview', { customerId }),
        },
        {
          label: t('terms.title'),
          icon: 'handshake-outline',
          onPress: () => navigation.navigate('CustomerTerms', { customerId }),
        },
      ]}
    />
  );

  return (
    <ScrollScreen
      header={
        <StackHeader
          title={timesheet.customer.name}
          subtitle={formatMonth(month)}
          trailing={menu}
        />
      }
      footer={
        <ExportButtons
          busyFormat={busyFormat}
          onExport={(format) => runWithName(() => exportFile(format))}
        />
      }
    >
      <MonthCheckCard timesheet={timesheet} />
      <StatusCard sheet={timesheet.sheet} />
      <TotalsCard totals={timesheet.totals} />
      <SheetDays timesheet={timesheet} />
      <SignatureArea timesheet={timesheet} onSign={sign} />
      <OtherStatusButtons sheet={timesheet.sheet} />
      {nameDialogProps && <NameDialog {...nameDialogProps} />}
    </ScrollScreen>
  );
}
