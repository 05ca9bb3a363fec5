import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { PostDraft } from '../../features/discussions/postDrafts';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { ConfirmDialog } from '../../shared/ui/ConfirmDialog';
import { ErrorNotice } from '../../shared/ui/ErrorNotice';
import { Footer } from '../../shared/ui/Footer';
import { IconButton } from '../../shared/ui/IconButton';
import { NavigationBar } from '../../shared/ui/NavigationBar';
import { OfflineNotice } from '../../shared/ui/OfflineNotice';
import { Screen } from '../../shared/ui/Screen';
import { ScrollContent } from '../../shared/ui/ScrollContent';

export type PostEditorProps = PropsWithChildren<{
  title: string;
  submitLabel: string;
  draft: Pick<PostDraft<unknown>, 'isSaved' | 'discardDraft'>;
  mutation: { isPending: boolean; error: Error | null };
  onSubmit: () => void;
}>;

/** The screen around a post's fields. Leaving it keeps the draft, so it asks only before discarding. */
export const PostEditor = ({
  title,
  submitLabel,
  draft,
  mutation,
  onSubmit,
  children,
}: PostEditorProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isDiscarding, setIsDiscarding] = useState(false);
  // Above the keyboard, the notice would cover the text that the author is correcting.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  const submitPost = (): void => {
    Keyboard.dismiss();
    onSubmit();
  };

  const discardAndClose = (): void => {
    setIsDiscarding(false);
    draft.discardDraft();
    navigation.goBack();
  };

  const draftStatus = (
    <>
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
        {t('discussions.draft.saved')}
      </AppText>
      <IconButton
        icon={Trash}
        color="textSecondary"
        label={t('discussions.draft.discard')}
        onPress={() => setIsDiscarding(true)}
      />
    </>
  );

  return (
    <Screen>
      <NavigationBar title={title} dismissKind="close" trailing={draft.isSaved && draftStatus} />
      <ScrollContent isPanel>
        <OfflineNotice message={t('discussions.form.offline')} />
        {children}
      </ScrollContent>
      <Footer isUnderPanel>
        {!isKeyboardVisible && <ErrorNotice error={mutation.error} />}
        <Button label={submitLabel} isLoading={mutation.isPending} onPress={submitPost} />
      </Footer>
      <ConfirmDialog
        isOpen={isDiscarding}
        title={t('discussions.draft.discardTitle')}
        message={t('discussions.draft.discardMessage')}
        confirmLabel={t('discussions.draft.confirm')}
        onConfirm={discardAndClose}
        onCancel={() => setIsDiscarding(false)}
      />
    </Screen>
  );
};
