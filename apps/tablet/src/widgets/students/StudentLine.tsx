import type { Student } from '@bookcubby/records';
import type { ReactNode } from 'react';
import { Avatar, Row, type RowProps } from '@/components';

interface Props extends Partial<RowProps> {
  student: Pick<Student, 'displayName' | 'classGroup'>;
}

export function StudentLine({ student: { displayName, classGroup }, ...row }: Props): ReactNode {
  return (
    <Row
      picture={<Avatar name={displayName} />}
      title={displayName}
      detail={classGroup ?? ''}
      {...row}
    />
  );
}
