import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { useCsvPlan } from '@/hooks/useCsvPlan';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useAppData } from '@/hooks/useSession';
import { describeCsvProblem } from '@/import/csv/messages';
import type { CsvFile } from '@/import/csv/readCsv';

import { Button } from '../Button';
import { FigureRow } from '../FigureRow';
import { Footer } from '../layouts/Screen';
import { GroupedList } from '../lists/GroupedList';
import { Notice } from '../Notice';
import { CsvQuestions } from './CsvQuestions';
import { listReviewGroups } from './reviewGroups';

export function CsvReview({ file, fileCard }: { file?: CsvFile; fileCard: ReactNode }) {
  const localizer = useLocalizer();
  const { t, formatInteger } = localizer;
  const { customers } = useAppData();
  const review = useCsvPlan(file);
  const { plan } = review;
  const groups = useMemo(
    () => (plan ? listReviewGroups(plan, customers, localizer) : []),
    [plan, customers, localizer],
  );
  const isComplete = plan !== undefined && !plan.problem;

  const header = (
    <>
      {fileCard}
      {file && (
        <CsvQuestions
          file={file}
          rowsWithoutCustomerCount={plan?.rowsWithoutCustomerCount ?? 0}
          answers={review.answers}
          onAnswer={review.changeAnswers}
        />
      )}
      {review.isPlanning && (
        <View aria-label={t('csvReview.checking')}>
          <ProgressBar animatedValue={review.progress} />
        </View>
      )}
      {plan?.problem?.code === 'tooManyEntries' && (
        <Notice tone="error" message={describeCsvProblem(plan.problem, localizer)} />
      )}
      {isComplete && (
        <FigureRow
          figures={[
            {
              label: t('csvReview.figures.new'),
              value: formatInteger(plan.entries.length),
              isHighlighted: true,
            },
            { label: t('csvReview.figures.duplicates'), value: formatInteger(plan.duplicateCount) },
            {
              label: t('csvReview.figures.unreadable'),
              value: formatInteger(plan.unreadableRows.length),
            },
          ]}
        />
      )}
      {isComplete && plan.duplicateCount > 0 && (
        <Notice
          message={t('csvReview.duplicatesSkipped', {
            count: plan.duplicateCount,
            text: formatInteger(plan.duplicateCount),
          })}
        />
      )}
    </>
  );

  return (
    <>
      <GroupedList header={header} groups={groups} />
      <Footer>
        <Button
          icon="import"
          label={t('csvReview.import')}
          isDisabled={!review.canImport}
          isBusy={review.isImporting}
          onPress={review.importEntries}
        />
      </Footer>
    </>
  );
}
