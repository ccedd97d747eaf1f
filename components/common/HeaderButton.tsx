import type {ComponentProps, ReactElement} from 'react';
import {IconButton} from './IconButton';

export function HeaderButton(
  props: ComponentProps<typeof IconButton>,
): ReactElement {
  return <IconButton color="onHeader" iconSize={24} {...props} />;
}
