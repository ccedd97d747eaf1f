import type {LucideIcon} from 'lucide-react-native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type {ReactElement} from 'react';
import {useExternalAction} from '../../hooks/useExternalAction';
import {useServices} from '../../hooks/useServices';
import {ListRow} from '../common/ListRow';

interface LinkRowProps {
  icon: LucideIcon;
  title: string;
  url: string;
}

/** A row that opens `url` in the browser. */
export function LinkRow({icon, title, url}: LinkRowProps): ReactElement {
  const {linking} = useServices();
  const runExternalAction = useExternalAction();
  return (
    <ListRow
      icon={icon}
      trailingIcon={ExternalLink}
      title={title}
      onPress={() => runExternalAction(() => linking.openUrl(url))}
    />
  );
}
