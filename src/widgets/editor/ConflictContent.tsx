import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DraftContents, DraftPart } from '../../shared/api/generated/api.schemas';
import { useColors } from '../../shared/tokens/useColors';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { Chip } from '../../shared/ui/Chip';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { QuestionSummary } from './QuestionSummary';

type ConflictContentProps = {
  part: DraftPart;
  contents: DraftContents;
  otherContents: DraftContents;
};

function isMissingFrom<Item>(items: Item[], item: Item): boolean {
  return !items.some((other) => JSON.stringify(other) === JSON.stringify(item));
}

/** One version of a quiz or sheet, marking what the other version does not have. */
export const ConflictContent = ({
  part,
  contents,
  otherContents,
}: ConflictContentProps): ReactNode => {
  const { t } = useTranslation();
  const colors = useColors();
  const differenceChip = <Chip tone="warning" label={t('editor.conflict.differs')} />;

  if (part !== 'sheet') {
    return contents[part].questions.map((question, index) => (
      <QuestionSummary
        key={question.questionKey}
        question={question}
        index={index}
        chip={isMissingFrom(otherContents[part].questions, question) && differenceChip}
      />
    ));
  }

  const otherLines = new Set(otherContents.sheet.bodyMarkdown.split('\n'));
  const renderLine = (line: string, index: number): ReactNode =>
    otherLines.has(line) ? (
      `${line}\n`
    ) : (
      <AppText
        key={index}
        variant="labelBold"
        style={{ backgroundColor: colors.warningBackground }}
      >{`${line}\n`}</AppText>
    );
  return (
    <>
      <Card>
        <AppText selectable variant="label">
          {contents.sheet.bodyMarkdown.split('\n').map(renderLine)}
        </AppText>
      </Card>
      <RowGroup>
        {contents.sheet.bibliography.map((entry, index) => (
          <ListRow
            key={index}
            title={entry.citation}
            subtitle={`${entry.sourceLabel}\n${entry.url}`.trim()}
            trailing={isMissingFrom(otherContents.sheet.bibliography, entry) && differenceChip}
          />
        ))}
      </RowGroup>
    </>
  );
};
