import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';

import { Button, ButtonRow } from '../Button';
import { StackHeader } from './Header';
import { HeaderMenu, type MenuAction } from './HeaderMenu';
import { ScrollScreen } from './Screen';

interface FormScreenProps {
  title: string;
  subtitle?: string;
  form: { submit: () => void; isSubmitting: boolean };
  /** Defaults to Save. */
  submitLabel?: string;
  menuActions?: MenuAction[];
  children: ReactNode;
}

export function FormScreen(props: FormScreenProps) {
  const { title, subtitle, form, submitLabel, menuActions, children } = props;
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const menu = menuActions && <HeaderMenu title={title} actions={menuActions} />;
  return (
    <ScrollScreen
      header={<StackHeader title={title} subtitle={subtitle} trailing={menu} />}
      footer={
        <ButtonRow>
          <Button variant="outlined" label={t('common.cancel')} onPress={navigation.goBack} />
          <Button
            label={submitLabel ?? t('common.save')}
            onPress={form.submit}
            isBusy={form.isSubmitting}
          />
        </ButtonRow>
      }
    >
      {children}
    </ScrollScreen>
  );
}
