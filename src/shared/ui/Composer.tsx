import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { countCharacters, type TextLimits, validateLength } from '../text/validation';
import { SIZES } from '../tokens/layout';
import { useColors } from '../tokens/useColors';
import { IconButton } from './IconButton';
import { Notice } from './Notice';
import { TextField } from './TextField';

/** The counter appears from this share of the limit. */
const COUNTER_THRESHOLD = 0.8;

type ComposerProps = {
  label: string;
  value: string;
  limits: TextLimits;
  isSending: boolean;
  errorMessage?: string;
  onChange: (value: string) => void;
  onSend: () => void;
};

/** A reply box with a send button, for the `Footer` under a list. */
export const Composer = ({
  label,
  value,
  limits,
  isSending,
  errorMessage,
  onChange,
  onSend,
}: ComposerProps): ReactElement => {
  const { t } = useTranslation();
  const colors = useColors();
  const isNearLimit = countCharacters(value) > limits.maxLength * COUNTER_THRESHOLD;
  const lengthError = validateLength(value, limits);

  return (
    <>
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      <View style={styles.row}>
        <View style={styles.field}>
          <TextField
            multiline
            isLabelHidden
            label={label}
            placeholder={label}
            value={value}
            onChangeText={onChange}
            characterLimit={isNearLimit ? limits.maxLength : undefined}
            errorMessage={isNearLimit ? lengthError : undefined}
            style={styles.input}
          />
        </View>
        <View style={styles.action}>
          {isSending ? (
            <ActivityIndicator aria-label={t('common.sending')} color={colors.accent} />
          ) : (
            <IconButton
              icon={ArrowUp}
              label={t('common.send')}
              color="onBrand"
              background="accentSolid"
              isDisabled={lengthError !== undefined}
              onPress={onSend}
            />
          )}
        </View>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  field: { flex: 1 },
  input: { minHeight: SIZES.touchTarget, maxHeight: 132 },
  action: {
    width: SIZES.control,
    height: SIZES.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
