import type { StatementLine } from '@sugarhouse/core/log/statementText';
import { IS_TEXT_LARGE } from '@/constants/theme';
import type { ReactElement } from 'react';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

export function StatementLineRow({ line }: { line: StatementLine }): ReactElement {
  return (
    <Row
      testID="statement-line"
      title={line.title}
      subtitle={`${line.when}\n${line.detail}`.trim()}
      value={line.amount}
      trailing={
        <Text
          variant="caption"
          style={{ textAlign: 'right' }}
        >{`Balance${IS_TEXT_LARGE ? ' ' : '\n'}${line.balance}`}</Text>
      }
    />
  );
}
