import { useLocalizer } from '@/hooks/useLocalizer';

import { PeriodStepper } from './PeriodStepper';

export function YearSelector({
  year,
  onChange,
}: {
  year: number;
  onChange: (year: number) => void;
}) {
  const { t } = useLocalizer();
  return (
    <PeriodStepper
      label={String(year)}
      previousLabel={t('common.previousYear')}
      nextLabel={t('common.nextYear')}
      onStep={(direction) => onChange(year + direction)}
    />
  );
}
