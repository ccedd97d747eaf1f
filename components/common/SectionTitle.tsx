import type {ReactElement} from 'react';
import {AppText} from './AppText';

export function SectionTitle({children}: {children: string}): ReactElement {
  return (
    <AppText variant="label" color="secondaryText" role="heading">
      {children}
    </AppText>
  );
}
