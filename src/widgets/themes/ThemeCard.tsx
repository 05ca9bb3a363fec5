import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeWeek } from '../../features/themes/themeText';
import type { Theme } from '../../shared/api/generated/api.schemas';
import { SPACING } from '../../shared/tokens/layout';
import { Card } from '../../shared/ui/Card';
import { EqualColumns } from '../../shared/ui/EqualColumns';
import { RevisionRow } from '../revisions/RevisionRow';
import { QuizTile } from './QuizTile';
import { ThemeBadge } from './ThemeBadge';

export const ThemeCard = memo(({ theme }: { theme: Theme }): ReactElement => (
  <Card style={styles.card}>
    <RevisionRow
      theme={theme}
      leading={<ThemeBadge themeId={theme.id} category={theme.category} />}
      title={theme.title}
      subtitle={describeWeek(theme)}
    />
    <View style={styles.quizzes}>
      <EqualColumns gap={8}>
        {theme.quizzes.map((quiz) => (
          <QuizTile key={quiz.id} quiz={quiz} themeTitle={theme.title} />
        ))}
      </EqualColumns>
    </View>
  </Card>
));

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, paddingTop: 3 },
  quizzes: { padding: SPACING.gutter, paddingTop: 0 },
});
