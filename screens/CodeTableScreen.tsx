import type {ReactElement} from 'react';
import {loadCodeTableIndex} from '../assets/code-tables/loader';
import {Screen} from '../components/common/Screen';
import {useLanguage} from '../hooks/useLanguage';
import type {CodeTablesScreenProps} from '../navigation/CodeTablesNavigator';

export function CodeTableScreen({
  navigation,
  route,
}: CodeTablesScreenProps<'CodeTable'>): ReactElement {
  const language = useLanguage();
  const [summary] = loadCodeTableIndex().filter(
    ({id}) => id === route.params.tableId,
  );
  return <Screen title={summary.name[language]} onBack={navigation.goBack} />;
}
