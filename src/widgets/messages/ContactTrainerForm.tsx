import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { describeQuiz } from '../../features/messages/messageText';
import { MESSAGE_LIMITS, useMessageForm } from '../../features/messages/useMessageForm';
import type { QuizKind } from '../../shared/api/generated/api.schemas';
import { validateLength } from '../../shared/text/validation';
import { Button } from '../../shared/ui/Button';
import { EqualColumns } from '../../shared/ui/EqualColumns';
import { ErrorNotice } from '../../shared/ui/ErrorNotice';
import { TextField } from '../../shared/ui/TextField';
import { showToast } from '../../shared/ui/toast';
import { AttachmentSummary } from './AttachmentSummary';

/** In a shorter window, the stem would push the field behind the keyboard. */
const MIN_HEIGHT_WITH_STEM = 800;

export type MessageSubject = {
  quizId: string;
  quizKind: QuizKind;
  themeTitle: string;
  question?: { id: string; stem: string };
};

type ContactTrainerFormProps = { subject: MessageSubject; onClose: () => void };

export const ContactTrainerForm = ({ subject, onClose }: ContactTrainerFormProps): ReactElement => {
  const { t } = useTranslation();
  const { quizId, question } = subject;
  const form = useMessageForm({ quizId, questionId: question?.id ?? null }, () => {
    showToast(t('messages.contact.sent'));
    onClose();
  });
  const lengthError = validateLength(form.text, MESSAGE_LIMITS);
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isStemHidden = isKeyboardVisible && height < MIN_HEIGHT_WITH_STEM * fontScale;

  return (
    <>
      <AttachmentSummary
        title={describeQuiz(subject)}
        stem={isStemHidden ? null : question?.stem}
      />
      <TextField
        multiline
        isLabelHidden
        label={t('messages.contact.label')}
        placeholder={t('messages.contact.label')}
        hint={t('messages.contact.hint')}
        value={form.text}
        onChangeText={form.changeText}
        characterLimit={MESSAGE_LIMITS.maxLength}
        errorMessage={form.text.trim() === '' ? undefined : lengthError}
        style={styles.input}
      />
      <ErrorNotice error={form.error} />
      <EqualColumns>
        <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        <Button
          label={t('common.send')}
          isDisabled={lengthError !== undefined}
          isLoading={form.isSending}
          onPress={form.submitMessage}
        />
      </EqualColumns>
    </>
  );
};

const styles = StyleSheet.create({
  input: { maxHeight: 168 },
});
