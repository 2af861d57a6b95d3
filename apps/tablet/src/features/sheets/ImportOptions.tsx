import { sortByRank } from '@bookcubby/rules';
import {
  BOOK_FIELDS,
  describeColumns,
  LEVEL_SCALES,
  withColumn,
  withHeader,
} from '@bookcubby/sheets';
import { useMemo, useState, type ReactNode } from 'react';
import {
  Card,
  CardBody,
  Line,
  Scroll,
  Section,
  Select,
  SwitchLine,
  UnfoldingCard,
} from '@/components';
import { WorkbookSelect } from '@/widgets/files/WorkbookSelect';
import type { ImportPlan } from './useImportPlan';

const COLUMN_USES = [{ value: null, label: 'Leave out' }, ...BOOK_FIELDS];

interface Props {
  fileName: string;
  plan: ImportPlan;
  onEncoding: (encoding: string) => void;
}

export function ImportOptions({ fileName, plan, onEncoding }: Props): ReactNode {
  const { workbook, sheet, layout, setLayout } = plan;
  return (
    <Scroll inset gap="lg">
      <Card>
        <Line icon="spreadsheet" label={fileName} />
        <SwitchLine
          label="Has a header row"
          detail={
            layout.headerRow === null ? undefined : `Row ${layout.headerRow + 1} names the columns`
          }
          value={layout.headerRow !== null}
          onChange={(hasHeader) => setLayout(withHeader(sheet, layout, hasHeader))}
        />
      </Card>
      <WorkbookSelect
        workbook={workbook}
        sheetIndex={workbook.sheets.indexOf(sheet)}
        onSheet={plan.chooseSheet}
        onEncoding={onEncoding}
      />
      {layout.columns.includes('level') && (
        <Select
          label="Level scale"
          options={LEVEL_SCALES}
          value={layout.levelScale}
          onChange={(levelScale) => setLayout({ ...layout, levelScale })}
        />
      )}
      <ColumnUses key={sheet.name} plan={plan} />
    </Scroll>
  );
}

function ColumnUses({ plan: { sheet, layout, setLayout } }: { plan: ImportPlan }): ReactNode {
  // Recognized columns lead, and stay where they are as the teacher changes things.
  const [recognized] = useState(layout.columns);
  const columns = useMemo(() => {
    const described = describeColumns(sheet, layout).map((column, index) => ({ ...column, index }));
    return sortByRank(described, ({ index }) => (recognized[index] ? 0 : 1));
  }, [sheet, layout, recognized]);
  return (
    <Section title="Columns">
      <UnfoldingCard
        items={columns}
        render={({ name, samples, index }) => (
          <CardBody key={index}>
            <Select
              label={name}
              hint={samples.join(' · ') || 'Empty'}
              options={COLUMN_USES}
              value={layout.columns[index] ?? null}
              onChange={(field) => setLayout(withColumn(sheet, layout, index, field))}
            />
          </CardBody>
        )}
      />
    </Section>
  );
}
