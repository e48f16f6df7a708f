import { resizeLine } from '@sugarhouse/client/bom/bomActions';
import type { Bom } from '@sugarhouse/client/bom/useBom';
import { replaceQuestion, SEVERITY_TONES } from '@sugarhouse/client/bom/wording';
import { useOwnRecordStore } from '@sugarhouse/client/store/hooks';
import { tones } from '@sugarhouse/client/theme/tokens';
import { bySeverity, severityOf, verdictOf, type Finding } from '@sugarhouse/core/bom/check/finding';
import { diameterName, featureName } from '@sugarhouse/core/maps/names';
import { formatNumber } from '@sugarhouse/core/units/format';
import { useState, type ReactElement } from 'react';
import { Link } from 'react-router-dom';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { confirm, offerUndo } from '@/components/ui/overlays';
import { useAction } from '@/hooks/useAction';

const AT_A_TIME = 12;

function FindingItem({ finding, mapId }: { finding: Finding; mapId: string }): ReactElement {
  const store = useOwnRecordStore();
  const { title, detail, place, resize } = finding;
  const resizing = useAction(async (fix: NonNullable<Finding['resize']>) => {
    if (fix.line.status === 'existing' && !(await confirm(replaceQuestion(fix)))) return;
    offerUndo(
      `${featureName(fix.line)} is now ${diameterName(fix.diameterIn)}.`,
      await resizeLine(store, fix),
    );
  });
  return (
    <li
      data-testid={`finding-${finding.kind}`}
      style={{ borderColor: tones[SEVERITY_TONES[severityOf(finding)]].text }}
      className="space-y-1.5 border-l-3 pl-3 wrap-anywhere"
    >
      <Link to={`/maps/${mapId}`} state={{ featureId: place.featureIds[0] }} className="link">
        {title}
      </Link>
      <p className="text-muted">{detail}</p>
      {resize && (
        <Button
          label={`Use ${diameterName(resize.diameterIn)}`}
          look="outline"
          busy={resizing.isBusy}
          onClick={() => resizing.run(resize)}
        />
      )}
    </li>
  );
}

export function DesignCheck({ bom: { document, findings } }: { bom: Bom }): ReactElement {
  const [count, setCount] = useState(AT_A_TIME);
  const { severity, text } = verdictOf(findings);
  const ordered = bySeverity(findings).flatMap((section) => section.findings);
  return (
    <Card
      title="Design check"
      testId="design-check"
      action={<Chip label={text} tone={severity ? SEVERITY_TONES[severity] : 'success'} />}
    >
      <ul className="space-y-4 empty:hidden">
        {ordered.slice(0, count).map((finding, index) => (
          <FindingItem key={index} finding={finding} mapId={document.map.id} />
        ))}
      </ul>
      {ordered.length > count && (
        <Button
          label={`Show more (${formatNumber(ordered.length - count)})`}
          look="quiet"
          onClick={() => setCount(count * 2)}
        />
      )}
    </Card>
  );
}
