import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getMemberName, getProfessionLabel } from '../../features/discussions/post';
import type { Member } from '../../shared/api/generated/api.schemas';
import { joinDetails } from '../../shared/text/details';
import { SPACING } from '../../shared/tokens/layout';
import { AppText } from '../../shared/ui/AppText';
import { Avatar } from '../../shared/ui/Avatar';
import { Chip } from '../../shared/ui/Chip';

type MemberHeaderProps = {
  /** Null for a deleted account. */
  member: Member | null;
  /** Follows the profession. */
  details?: string;
  trailing?: ReactNode;
};

export const MemberHeader = ({ member, details, trailing }: MemberHeaderProps): ReactElement => {
  const { t } = useTranslation();
  const caption = joinDetails(getProfessionLabel(member), details);

  return (
    <View style={styles.header}>
      <Avatar userId={member?.id ?? null} displayName={member?.displayName ?? null} />
      <View style={styles.text}>
        <View style={styles.nameRow}>
          <AppText variant="labelMedium">{getMemberName(member)}</AppText>
          {member?.isTrainer && <Chip label={t('discussions.post.trainer')} />}
        </View>
        {caption !== '' && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  text: { flex: 1 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
