import { CsvFileCard } from '@/components/csvImport/CsvFileCard';
import { CsvReview } from '@/components/csvImport/CsvReview';
import { StackHeader } from '@/components/layouts/Header';
import { Screen } from '@/components/layouts/Screen';
import { useCsvFile } from '@/hooks/useCsvFile';
import { useLocalizer } from '@/hooks/useLocalizer';

export function CsvImportScreen() {
  const { t } = useLocalizer();
  const csvFile = useCsvFile();
  const { selection } = csvFile;
  return (
    <Screen header={<StackHeader title={t('csvReview.title')} />}>
      {/* The key discards the answers when another file is picked. */}
      <CsvReview
        key={selection?.id}
        file={selection?.file}
        fileCard={<CsvFileCard {...csvFile} />}
      />
    </Screen>
  );
}
