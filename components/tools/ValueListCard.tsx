import type {ReactElement} from 'react';
import {truncateText} from '../../domain/text/truncateText';
import {useCopyText} from '../../hooks/useCopyText';
import {ListCard} from '../common/ListCard';
import {ValueRow} from '../common/ValueRow';

interface ValueListCardProps {
  rows: readonly {label: string; value: string | number}[];
}

/** Fits the longest result of Number systems, 331 binary digits. */
const MAX_DISPLAYED_LENGTH = 340;

/** Secondary results. A long value is shown cut short and copied in full. */
export function ValueListCard({rows}: ValueListCardProps): ReactElement {
  const copyText = useCopyText();
  return (
    <ListCard>
      {rows.map(({label, value}) => (
        <ValueRow
          key={label}
          label={label}
          value={truncateText(String(value), MAX_DISPLAYED_LENGTH)}
          onCopy={() => copyText(String(value))}
        />
      ))}
    </ListCard>
  );
}
