import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { TEXT_LIMITS } from '../../shared/api/generated/textLimits';
import { useColors } from '../../shared/tokens/useColors';
import { IconButton } from '../../shared/ui/IconButton';
import { TextField } from '../../shared/ui/TextField';

type SheetSearchFieldProps = {
  value: string;
  isSearching: boolean;
  onChangeText: (text: string) => void;
};

export const SheetSearchField = ({
  value,
  isSearching,
  onChangeText,
}: SheetSearchFieldProps): ReactElement => {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <TextField
      isLabelHidden
      label={t('sheets.list.search')}
      placeholder={t('sheets.list.search')}
      icon={Search}
      value={value}
      onChangeText={onChangeText}
      maxLength={TEXT_LIMITS.SheetSearchText.maxLength}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        <>
          {isSearching && (
            <ActivityIndicator aria-label={t('sheets.list.searching')} color={colors.accent} />
          )}
          {value !== '' && (
            <IconButton
              icon={X}
              label={t('sheets.list.clearSearch')}
              color="textSecondary"
              onPress={() => onChangeText('')}
            />
          )}
        </>
      }
    />
  );
};
