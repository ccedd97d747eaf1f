import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/common/Card';
import {KeypadScreen} from '../../components/keypad/KeypadScreen';
import {FormulaField} from '../../components/multiCache/formula/FormulaField';
import {FormulaResultCard} from '../../components/multiCache/formula/FormulaResultCard';
import {ProjectDetailsCard} from '../../components/multiCache/ProjectDetailsCard';
import {ProjectMenu} from '../../components/multiCache/ProjectMenu';
import {SearchButton} from '../../components/multiCache/search/SearchButton';
import {StageListCard} from '../../components/multiCache/stages/StageListCard';
import {VariableGrid} from '../../components/multiCache/variables/VariableGrid';
import type {ProjectSolution} from '../../domain/multiCache/solveProject';
import {useProject} from '../../hooks/multiCache/useProject';
import type {ToolsScreenProps} from '../../navigation/routes';

export function ProjectScreen({
  navigation,
  route,
}: ToolsScreenProps<'MultiCacheProject'>): ReactElement | null {
  const {t} = useTranslation();
  const editor = useProject(route.params.projectId);
  if (!editor) {
    return null;
  }
  const {project, solution, updateProject} = editor;
  const {final, variables} = solution;
  const hasStages = solution.stages.length > 0;

  return (
    <KeypadScreen
      title={project.name}
      subtitle={describeProgress(t, solution)}
      onBack={navigation.goBack}
      actions={<ProjectMenu editor={editor} />}
      resultText={final.summary.lines.join('\n')}
      values={variables.values}>
      <FormulaResultCard
        label={t(hasStages ? 'multiCache.stages.final' : 'common.result')}
        pointLabel={project.name}
        formula={final}
        onPickReading={pickedReading => updateProject(() => ({pickedReading}))}
      />
      {hasStages && <StageListCard editor={editor} />}
      <Card>
        <FormulaField
          label={t(
            hasStages
              ? 'multiCache.formula.finalLabel'
              : 'multiCache.formula.label',
          )}
          text={project.template}
          formula={final}
          values={variables.values}
          onChangeText={template => updateProject(() => ({template}))}
        />
        <VariableGrid
          includesUnused
          editor={editor}
          label={t(
            hasStages
              ? 'multiCache.variables.ofProject'
              : 'multiCache.variables.ofFormula',
          )}
          usedNames={solution.usedVariables}
        />
        <SearchButton editor={editor} formula={final} />
      </Card>
      <ProjectDetailsCard
        name={project.name}
        notes={project.notes}
        updateProject={updateProject}
      />
    </KeypadScreen>
  );
}

function describeProgress(
  t: TFunction,
  {foundCount, usedVariables}: ProjectSolution,
): string {
  const count = usedVariables.length;
  if (count === 0) {
    return t('multiCache.project.autosave');
  }
  return foundCount === count
    ? t('multiCache.project.allFound', {count})
    : t('multiCache.project.someFound', {foundCount, count});
}
