import { AddCustomerPrompt } from '@/components/customers/AddCustomerPrompt';
import { ScrollScreen } from '@/components/layouts/Screen';
import { BudgetCard } from '@/components/track/BudgetCard';
import { FirstRunOptions } from '@/components/track/FirstRunOptions';
import { RecentProjects } from '@/components/track/RecentProjects';
import { StopSheet } from '@/components/track/StopSheet';
import { TimerCard } from '@/components/track/TimerCard';
import { TrackHeader } from '@/components/track/TrackHeader';
import { WeekCard } from '@/components/track/WeekCard';
import { useTimer } from '@/hooks/useTimer';

export function TrackScreen() {
  const controls = useTimer();
  const customer = controls.assignment?.customer;
  return (
    <ScrollScreen header={<TrackHeader />}>
      {!customer && <AddCustomerPrompt />}
      <TimerCard controls={controls} />
      {controls.hasCustomers ? <WeekCard /> : <FirstRunOptions />}
      {customer?.monthlyBudgetHours !== undefined && (
        <BudgetCard customerId={customer.id} budgetHours={customer.monthlyBudgetHours} />
      )}
      <RecentProjects assignments={controls.recentAssignments} onStart={controls.startRun} />
      <StopSheet request={controls.stopRequest} onClose={controls.closeStopSheet} />
    </ScrollScreen>
  );
}
