import type { useCsvFile } from '@/hooks/useCsvFile';
import { useLocalizer } from '@/hooks/useLocalizer';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ListCard } from '../lists/ListCard';
import { ListRow } from '../lists/ListRow';
import { Notice } from '../Notice';

export function CsvFileCard({ selection, pickFile, isReading }: ReturnType<typeof useCsvFile>) {
  const { t } = useLocalizer();
  return (
    <>
      {selection?.fileName ? (
        <ListCard>
          <ListRow
            icon="file-delimited-outline"
            title={selection.fileName}
            subtitle={t('csvReview.chooseAnother')}
            isBusy={isReading}
            hasChevron
            onPress={pickFile}
          />
        </ListCard>
      ) : (
        <EmptyState
          icon="file-delimited-outline"
          title={t('csvReview.intro.title')}
          message={t('csvReview.intro.message')}
        >
          <Button
            variant="tonal"
            icon="folder-open-outline"
            label={t('csvReview.choose')}
            isBusy={isReading}
            onPress={pickFile}
          />
        </EmptyState>
      )}
      {selection?.error && <Notice tone="error" message={selection.error} />}
    </>
  );
}
