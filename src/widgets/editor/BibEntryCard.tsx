import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BibEntryDraft } from '../../shared/api/generated/api.schemas';
import { TEXT_LIMITS } from '../../shared/api/generated/textLimits';
import { SPACING } from '../../shared/tokens/layout';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { ClinicalTextField, NEXT_FIELD_PROPS } from './ClinicalTextField';
import { RemoveButton } from './RemoveButton';

type BibEntryCardProps = {
  entry: BibEntryDraft;
  index: number;
  autoFocus: boolean;
  isUrlInvalid: boolean;
  onChange: (changes: Partial<BibEntryDraft>) => void;
  onRemove: () => void;
};

export const BibEntryCard = ({
  entry,
  index,
  autoFocus,
  isUrlInvalid,
  onChange,
  onRemove,
}: BibEntryCardProps): ReactElement => {
  const { t } = useTranslation();
  const number = index + 1;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyMedium">
          {t('editor.reference.title', { number })}
        </AppText>
        <RemoveButton
          label={t('editor.reference.delete', { number })}
          isBlank={Object.values(entry).every((text) => text === '')}
          onRemove={onRemove}
        />
      </View>
      <ClinicalTextField
        {...NEXT_FIELD_PROPS}
        label={t('editor.reference.citation')}
        limits={TEXT_LIMITS.BibCitation}
        minLineCount={2}
        autoFocus={autoFocus}
        value={entry.citation}
        onChangeText={(citation) => onChange({ citation })}
      />
      <ClinicalTextField
        {...NEXT_FIELD_PROPS}
        label={t('editor.reference.source')}
        placeholder={t('editor.reference.sourcePlaceholder')}
        limits={TEXT_LIMITS.BibSourceLabel}
        multiline={false}
        value={entry.sourceLabel}
        onChangeText={(sourceLabel) => onChange({ sourceLabel })}
      />
      <ClinicalTextField
        label={t('editor.reference.url')}
        placeholder={t('editor.reference.urlPlaceholder')}
        limits={TEXT_LIMITS.BibUrl}
        multiline={false}
        keyboardType="url"
        textContentType="URL"
        returnKeyType="done"
        value={entry.url}
        onChangeText={(url) => onChange({ url })}
        errorMessage={isUrlInvalid ? t('editor.reference.invalidUrl') : undefined}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.gutter, paddingTop: 8 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -8,
    paddingLeft: SPACING.card,
  },
});
