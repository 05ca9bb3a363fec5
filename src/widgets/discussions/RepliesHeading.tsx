import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ListRepliesOrder } from '../../shared/api/generated/api.schemas';
import { SectionLabel } from '../../shared/ui/SectionLabel';
import { TextButton } from '../../shared/ui/TextButton';

/** A shorter thread is read in a swipe or two, so it needs no choice of order. */
const MIN_SORTABLE_REPLY_COUNT = 10;

type RepliesHeadingProps = {
  replyCount: number;
  order: ListRepliesOrder;
  onOrderChange: (order: ListRepliesOrder) => void;
};

export const RepliesHeading = ({
  replyCount,
  order,
  onOrderChange,
}: RepliesHeadingProps): ReactElement => {
  const { t } = useTranslation();
  const isReversed = order === 'newestFirst';

  return (
    <View style={styles.heading}>
      <SectionLabel>{t('discussions.replies.count', { count: replyCount })}</SectionLabel>
      {(isReversed || replyCount >= MIN_SORTABLE_REPLY_COUNT) && (
        <View style={styles.orderButton}>
          <TextButton
            icon={ArrowUpDown}
            label={t(`discussions.replies.order.${order}`)}
            onPress={() => onOrderChange(isReversed ? 'oldestFirst' : 'newestFirst')}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  // The margins absorb the padding of the button's 44-point target.
  orderButton: { marginTop: -8, marginBottom: -12 },
});
