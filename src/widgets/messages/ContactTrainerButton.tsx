import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubscriberNavigation } from '../../features/account/useSubscriberNavigation';
import type { ColorToken } from '../../shared/tokens/colors';
import { BottomSheet } from '../../shared/ui/BottomSheet';
import { TextButton } from '../../shared/ui/TextButton';
import { ContactTrainerForm, type MessageSubject } from './ContactTrainerForm';

type ContactTrainerButtonProps = MessageSubject & { color?: ColorToken };

/** Opens the message form over the current screen, or the Paywall without a subscription. */
export const ContactTrainerButton = ({
  color,
  ...subject
}: ContactTrainerButtonProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLocked } = useSubscriberNavigation();
  // A screen can have one button per question, so each mounts its bottom sheet on first use.
  const [formState, setFormState] = useState<'unmounted' | 'open' | 'closed'>('unmounted');
  const closeForm = (): void => setFormState('closed');

  return (
    <>
      <TextButton
        color={color}
        icon={isLocked ? Lock : MessageCircleQuestionMark}
        label={t('messages.contact.title')}
        onPress={() => (isLocked ? navigation.navigate('Paywall') : setFormState('open'))}
      />
      {formState !== 'unmounted' && (
        <BottomSheet
          isOpen={formState === 'open'}
          title={t('messages.contact.title')}
          onClose={closeForm}
        >
          <ContactTrainerForm subject={subject} onClose={closeForm} />
        </BottomSheet>
      )}
    </>
  );
};
