import type {ReactNode} from 'react';
import type {CodeTable} from '../../domain/codeTables/types';

/** What the table screen gives its Decode and Encode panels. */
export interface ModePanelProps {
  table: CodeTable;
  /** The width between the screen margins. */
  contentWidth: number;
  /** Stands at the top of the panel's first card. */
  modeSwitch: ReactNode;
  /** See `CodeTableSummary.credit`. */
  credit: string | undefined;
}
