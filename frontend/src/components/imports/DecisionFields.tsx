import type { Answering } from '@sugarhouse/client/imports/useImportFlow';
import type { Decision } from '@sugarhouse/core/imports/protocol';
import type { ReactElement } from 'react';
import { Select, TextField } from '@/components/ui/Fields';

function DecisionField({ decision, answering }: { decision: Decision; answering: Answering }): ReactElement {
  const { label, detail, options, error } = decision;
  const value = answering.answerTo(decision) ?? '';
  const field = {
    label,
    hint: detail,
    value,
    onChange: (answer: string) => answering.answer(decision, answer),
  };
  if (options.length === 0) {
    return (
      <TextField
        {...field}
        error={error}
        inputMode="decimal"
        maxLength={24}
        placeholder={decision.answer ?? undefined}
      />
    );
  }
  return <Select {...field} options={value === '' ? [{ value, label: 'Choose…' }, ...options] : options} />;
}

interface Props {
  decisions: readonly Decision[];
  answering: Answering;
  /** Fewer to a line, for long labels. */
  wide?: boolean;
}

export function DecisionFields({ decisions, answering, wide }: Props): ReactElement {
  const columns = wide ? 'lg:grid-cols-2' : 'grid-cols-[repeat(auto-fill,minmax(14rem,1fr))]';
  return (
    <div className={`grid gap-4 ${columns}`}>
      {decisions.map((decision) => (
        <DecisionField key={decision.id} decision={decision} answering={answering} />
      ))}
    </div>
  );
}
