import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateThemeMutation } from '../../features/editor/editorMutations';
import { useThemeDetailsForm } from '../../features/editor/useThemeDetailsForm';
import type { ThemeDraft } from '../../shared/api/generated/api.schemas';
import type { ScreenProps } from '../../shared/navigation/routes';
import { NavigationBar } from '../../shared/ui/NavigationBar';
import { Screen } from '../../shared/ui/Screen';
import { ThemeDetailsForm } from '../../widgets/editor/ThemeDetailsForm';

export const NewThemeScreen = ({ navigation, route }: ScreenProps<'NewTheme'>): ReactElement => {
  const { t } = useTranslation();
  const createMutation = useCreateThemeMutation();
  const { weekStart } = route.params;
  // With a shared key, the week of an abandoned form would override `weekStart`.
  const form = useThemeDetailsForm(weekStart ?? 'new', {
    title: '',
    category: 'drugClass',
    weekStart,
  });

  const openTheme = ({ theme }: ThemeDraft): void => {
    navigation.replace('ThemeEditor', { themeId: theme.id });
    form.clearDraft();
  };

  return (
    <Screen>
      <NavigationBar title={t('editor.details.newTitle')} dismissKind="close" />
      <ThemeDetailsForm
        form={form}
        submitLabel={t('editor.details.create')}
        isPending={createMutation.isPending}
        error={createMutation.error}
        onSubmit={(details) => createMutation.mutate(details, { onSuccess: openTheme })}
      />
    </Screen>
  );
};
