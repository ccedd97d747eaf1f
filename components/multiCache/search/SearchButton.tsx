import {useNavigation} from '@react-navigation/native';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {createSearchProblem} from '../../../domain/multiCache/search/searchSpace';
import type {FormulaSolution} from '../../../domain/multiCache/solveFormula';
import type {ProjectEditor} from '../../../hooks/multiCache/useProject';
import type {MultiCacheNavigation} from '../../../navigation/tools/multiCacheScreens';
import {Button} from '../../common/Button';

interface SearchButtonProps {
  editor: ProjectEditor;
  formula: FormulaSolution;
  /** Omitted for the final. */
  stageId?: string;
}

/** Offers the missing-value search while `formula` can be searched. */
export function SearchButton({
  editor: {project, solution},
  formula,
  stageId,
}: SearchButtonProps): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation<MultiCacheNavigation>();
  if (!createSearchProblem(formula.template, solution.variables).ok) {
    return null;
  }
  return (
    <Button
      icon={ScanSearch}
      label={t('multiCache.search.open')}
      onPress={() =>
        navigation.navigate('MissingValues', {projectId: project.id, stageId})
      }
    />
  );
}
