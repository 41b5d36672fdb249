import { AUTOMATIC_BREAK_MINUTES } from '@/domain/breaks';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useSettings } from '@/hooks/useSettings';
import { FEDERAL_STATES } from '@/models/settings';

import { MODE_ICONS, useModeOptions } from '../forms/ModeField';
import { Section } from '../layouts/Section';
import { ListCard } from '../lists/ListCard';
import { SelectRow } from '../lists/SelectRow';
import { SwitchRow } from '../lists/SwitchRow';

const HOLIDAY_REGIONS = ['nationwide', ...FEDERAL_STATES] as const;

export function TrackingSection() {
  const { t } = useLocalizer();
  const { settings, saveSettings } = useSettings();
  const modeOptions = useModeOptions();
  return (
    <Section title={t('settings.tracking')}>
      <ListCard>
        <SelectRow
          icon={MODE_ICONS[settings.defaultMode]}
          title={t('settings.defaultMode')}
          value={settings.defaultMode}
          options={modeOptions}
          onChange={(defaultMode) => saveSettings({ defaultMode })}
        />
        <SwitchRow
          icon="coffee-outline"
          title={t('settings.autoBreak')}
          subtitle={t('settings.autoBreakHint', { minutes: AUTOMATIC_BREAK_MINUTES })}
          value={settings.autoBreak}
          onChange={(autoBreak) => saveSettings({ autoBreak })}
        />
        <SelectRow
          icon="calendar-star"
          title={t('settings.holidays')}
          value={settings.federalState ?? 'nationwide'}
          options={HOLIDAY_REGIONS.map((region) => ({
            value: region,
            label: t(`settings.regions.${region}`),
          }))}
          onChange={(region) =>
            saveSettings({ federalState: region === 'nationwide' ? undefined : region })
          }
        />
      </ListCard>
    </Section>
  );
}
