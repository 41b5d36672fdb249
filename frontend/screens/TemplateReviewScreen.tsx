import { Button } from '@/components/Button';
import { SegmentedField } from '@/components/forms/SegmentedField';
import { FormScreen } from '@/components/layouts/FormScreen';
import { Notice } from '@/components/Notice';
import { ColumnEditor } from '@/components/template/ColumnEditor';
import { HeaderFieldEditor } from '@/components/template/HeaderFieldEditor';
import { TemplatePreview } from '@/components/template/TemplatePreview';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTemplateForm } from '@/hooks/useTemplateForm';
import type { ScreenProps } from '@/navigation/routes';

export function TemplateReviewScreen({ route }: ScreenProps<'TemplateReview'>) {
  const { customerId, extracted } = route.params;
  const { t } = useLocalizer();
  const { form, sheetLocalizer, previewTimesheet, requestDelete } = useTemplateForm(
    customerId,
    extracted,
  );
  return (
    <FormScreen
      title={t(extracted ? 'template.reviewTitle' : 'template.editTitle')}
      subtitle={previewTimesheet.customer.name}
      form={form}
    >
      {extracted && <Notice icon="auto-fix" message={t('template.reviewHint')} />}
      <TemplatePreview timesheet={previewTimesheet} sheetLocalizer={sheetLocalizer} />
      <SegmentedField
        {...form.bindField('orientation')}
        options={[
          { value: 'portrait', label: t('template.portrait'), icon: 'crop-portrait' },
          { value: 'landscape', label: t('template.landscape'), icon: 'crop-landscape' },
        ]}
      />
      <ColumnEditor {...form.bindField('columns')} sheetLocalizer={sheetLocalizer} />
      <HeaderFieldEditor {...form.bindField('headerFields')} />
      {requestDelete && !extracted && (
        <Button
          isCompact
          variant="destructive"
          label={t('template.delete.button')}
          onPress={requestDelete}
        />
      )}
    </FormScreen>
  );
}
