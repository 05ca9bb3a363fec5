import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FormSubmission } from '../../features/auth/useFormSubmission';
import { SPACING } from '../../shared/tokens/layout';
import { AppText } from '../../shared/ui/AppText';
import { Button, type ButtonProps } from '../../shared/ui/Button';
import { ErrorNotice } from '../../shared/ui/ErrorNotice';
import { Footer } from '../../shared/ui/Footer';
import { NavigationBar } from '../../shared/ui/NavigationBar';
import { Screen } from '../../shared/ui/Screen';
import { ScrollContent } from '../../shared/ui/ScrollContent';
import { Wordmark } from './Wordmark';

type FormScreenProps = PropsWithChildren<{
  /** Replaces the bar with the back button and the logo. */
  topBar?: ReactNode;
  title: string;
  message: string;
  submission: FormSubmission;
  submitButton: Pick<ButtonProps, 'label' | 'variant' | 'isDisabled'>;
  /** Shown above the button while the submission is pending. */
  progress?: ReactNode;
}>;

/** The layout of every account form: a panel of fields above one button. */
export const FormScreen = ({
  topBar = <LogoBar />,
  title,
  message,
  submission,
  submitButton,
  progress,
  children,
}: FormScreenProps): ReactElement => (
  <Screen>
    {topBar}
    <ScrollContent isPanel>
      <View style={styles.introduction}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {children}
    </ScrollContent>
    <Footer isUnderPanel>
      <ErrorNotice error={submission.error} />
      {submission.isPending && progress}
      <Button {...submitButton} isLoading={submission.isPending} onPress={submission.submitForm} />
    </Footer>
  </Screen>
);

const LogoBar = (): ReactElement => (
  <View>
    <View style={[StyleSheet.absoluteFill, styles.logo]}>
      <Wordmark />
    </View>
    <View style={styles.navigationBar}>
      <NavigationBar />
    </View>
  </View>
);

const styles = StyleSheet.create({
  logo: { alignItems: 'center', justifyContent: 'center' },
  navigationBar: { paddingVertical: 6 },
  introduction: { gap: 8, paddingHorizontal: SPACING.gutter, paddingBottom: 4 },
});
