import { useState } from 'react';

import { sortByName } from '@/domain/collections';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useAppData } from '@/hooks/useSession';
import { checkLength } from '@/hooks/validation';
import type { CsvAnswers } from '@/import/csv/planCsvImport';
import type { CsvFile } from '@/import/csv/readCsv';
import { MAX_NAME_LENGTH } from '@/models/fields';

import { Card } from '../Card';
import { TextField } from '../forms/TextField';
import { ChoiceList } from './ChoiceList';

const NEW_CUSTOMER = 'new';

interface AnswerProps {
  answers: CsvAnswers;
  onAnswer: (changes: CsvAnswers) => void;
}

function CustomerQuestion({ rowCount, answers, onAnswer }: AnswerProps & { rowCount: number }) {
  const { t } = useLocalizer();
  const customers = sortByName(useAppData().customers.filter((customer) => !customer.archived));
  const [choice, setChoice] = useState(customers.length === 0 ? NEW_CUSTOMER : undefined);
  const name = answers.customer && 'name' in answers.customer ? answers.customer.name : '';

  function selectChoice(value: string) {
    setChoice(value);
    onAnswer({ customer: value === NEW_CUSTOMER ? undefined : { id: value } });
  }

  return (
    <Card>
      <ChoiceList
        question={t('csvReview.questions.customer', { count: rowCount })}
        options={[
          ...customers.map((customer) => ({ value: customer.id, label: customer.name })),
          { value: NEW_CUSTOMER, label: t('customers.newTitle') },
        ]}
        value={choice}
        onChange={selectChoice}
      />
      {choice === NEW_CUSTOMER && (
        <TextField
          label={t('customers.name')}
          value={name}
          error={checkLength(name, MAX_NAME_LENGTH, t)}
          autoCapitalize="words"
          onChange={(text) => onAnswer({ customer: { name: text } })}
        />
      )}
    </Card>
  );
}

interface CsvQuestionsProps extends AnswerProps {
  file: CsvFile;
  rowsWithoutCustomerCount: number;
}

/** Asks what the file leaves open. */
export function CsvQuestions({
  file,
  rowsWithoutCustomerCount,
  answers,
  onAnswer,
}: CsvQuestionsProps) {
  const { t, formatShortDay } = useLocalizer();
  const { dateOrderQuestion, users } = file;
  return (
    <>
      {dateOrderQuestion && (
        <Card>
          <ChoiceList
            question={t('csvReview.questions.dateOrder', {
              value: dateOrderQuestion.value,
              lineNumber: dateOrderQuestion.lineNumber,
            })}
            options={dateOrderQuestion.options.map(({ order, date }) => ({
              value: order,
              label: formatShortDay(date),
            }))}
            value={answers.dateOrder}
            onChange={(dateOrder) => onAnswer({ dateOrder })}
          />
        </Card>
      )}
      {users.length > 0 && (
        <Card>
          <ChoiceList
            question={t('csvReview.questions.user')}
            options={users.map((user) => ({ value: user, label: user }))}
            value={answers.user}
            onChange={(user) => onAnswer({ user })}
          />
        </Card>
      )}
      {rowsWithoutCustomerCount > 0 && (
        <CustomerQuestion
          rowCount={rowsWithoutCustomerCount}
          answers={answers}
          onAnswer={onAnswer}
        />
      )}
    </>
  );
}
