import { useState } from 'react';

import notices from '@/assets/licenseNotices.json';
import { Button } from '@/components/Button';
import { StackHeader } from '@/components/layouts/Header';
import { Screen } from '@/components/layouts/Screen';
import { GroupedList } from '@/components/lists/GroupedList';
import { Dialog } from '@/components/modals/Dialog';
import { Text } from '@/components/Text';
import { useLocalizer } from '@/hooks/useLocalizer';

type LicenseNotice = (typeof notices.libraries)[number];

export function LicensesScreen() {
  const { t } = useLocalizer();
  const [openNotice, setOpenNotice] = useState<LicenseNotice>();
  const closeNotice = () => setOpenNotice(undefined);
  const createRow = (notice: LicenseNotice) => ({
    title: notice.name,
    subtitle: notice.license,
    hasChevron: true,
    onPress: () => setOpenNotice(notice),
  });
  return (
    <Screen header={<StackHeader title={t('settings.licenses')} />}>
      <GroupedList
        groups={[
          { title: t('settings.fonts'), data: notices.fonts.map(createRow) },
          { title: t('settings.libraries'), data: notices.libraries.map(createRow) },
        ]}
      />
      {openNotice && (
        <Dialog
          title={openNotice.name}
          onDismiss={closeNotice}
          actions={<Button isCompact label={t('common.done')} onPress={closeNotice} />}
        >
          <Text variant="secondary">{notices.texts[openNotice.textIndex]}</Text>
        </Dialog>
      )}
    </Screen>
  );
}
