import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateThemeMutation } from '../../features/editor/editorMutations';
import { useThemeDetailsForm } from '../../features/editor/useThemeDetailsForm';
import type { EditorTheme, ThemeDetails } from '../../shared/api/generated/api.schemas';
import type { ScreenProps } from '../../shared/navigation/routes';
import { EditorLayout } from '../../widgets/editor/EditorLayout';
import { ThemeDetailsForm } from '../../widgets/editor/ThemeDetailsForm';

export const ThemeDetailsScreen = ({
  navigation,
  route,
}: ScreenProps<'ThemeDetails'>): ReactElement => {
  const { t } = useTranslation();
  return (
    <EditorLayout
      themeId={route.params.themeId}
      title={t('editor.details.editTitle')}
      hasSaveStatus={false}
    >
      {({ draft }) => <ExistingThemeForm theme={draft.theme} onSaved={navigation.goBack} />}
    </EditorLayout>
  );
};

type ExistingThemeFormProps = { theme: EditorTheme; onSaved: () => void };

const ExistingThemeForm = ({ theme, onSaved }: ExistingThemeFormProps): ReactElement => {
  const { t } = useTranslation();
  const updateMutation = useUpdateThemeMutation(theme.id);
  const form = useThemeDetailsForm(theme.id, theme);

  const saveDetails = (details: ThemeDetails): void => {
    // The form's draft can hold a week that was chosen before the theme was released.
    const { weekStart } = theme.isReleased ? theme : details;
    updateMutation.mutate(
      { baseDetails: theme, details: { ...details, weekStart } },
      {
        onSuccess: () => {
          onSaved();
          form.clearDraft();
        },
      },
    );
  };

  return (
    <ThemeDetailsForm
      theme={theme}
      form={form}
      submitLabel={t('common.save')}
      isPending={updateMutation.isPending}
      error={updateMutation.error}
      onSubmit={saveDetails}
    />
  );
};
