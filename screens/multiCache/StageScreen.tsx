import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/common/Card';
import {SegmentedControl} from '../../components/common/SegmentedControl';
import {KeypadScreen} from '../../components/keypad/KeypadScreen';
import {KeypadTextField} from '../../components/keypad/KeypadTextField';
import {FormulaField} from '../../components/multiCache/formula/FormulaField';
import {FormulaResultCard} from '../../components/multiCache/formula/FormulaResultCard';
import {SearchButton} from '../../components/multiCache/search/SearchButton';
import {DeleteStageButton} from '../../components/multiCache/stages/DeleteStageButton';
import {getStageName} from '../../components/multiCache/stages/getStageName';
import {ProjectionFields} from '../../components/multiCache/stages/ProjectionFields';
import {ProjectionResult} from '../../components/multiCache/stages/ProjectionResult';
import {VariableGrid} from '../../components/multiCache/variables/VariableGrid';
import {MAX_NAME_LENGTH} from '../../domain/multiCache/limits';
import {STAGE_KINDS} from '../../domain/multiCache/project';
import type {Stage} from '../../domain/multiCache/project';
import {updateStage} from '../../domain/multiCache/projectEdits';
import {includeDependencies} from '../../domain/multiCache/resolveVariables';
import {useProject} from '../../hooks/multiCache/useProject';
import type {ToolsScreenProps} from '../../navigation/routes';

export function StageScreen({
  navigation,
  route,
}: ToolsScreenProps<'MultiCacheStage'>): ReactElement | null {
  const {t} = useTranslation();
  const {projectId, stageId} = route.params;
  const editor = useProject(projectId);
  const stages = editor?.project.stages ?? [];
  const index = stages.findIndex(({id}) => id === stageId);
  if (!editor || index < 0) {
    return null;
  }
  const {variables} = editor.solution;
  const solution = editor.solution.stages[index];
  const {stage, summary} = solution;
  const name = getStageName(t, stage, index);

  const changeStage = (changes: Partial<Stage>): boolean =>
    editor.updateProject(project => updateStage(project, stageId, changes));

  return (
    <KeypadScreen
      title={name}
      subtitle={t('multiCache.stages.position', {
        number: index + 1,
        total: stages.length,
      })}
      onBack={navigation.goBack}
      actions={
        <DeleteStageButton editor={editor} stageId={stageId} name={name} />
      }
      resultText={summary.lines.join('\n')}
      values={variables.values}>
      {solution.kind === 'template' ? (
        <FormulaResultCard
          label={t('common.result')}
          pointLabel={name}
          formula={solution.formula}
          onPickReading={pickedReading => changeStage({pickedReading})}
        />
      ) : (
        <ProjectionResult
          name={name}
          projection={solution.projection}
          summary={summary}
        />
      )}
      <Card>
        <SegmentedControl
          label={t('multiCache.stages.kind')}
          options={STAGE_KINDS.map(value => ({
            value,
            label: t(`multiCache.stages.kinds.${value}`),
          }))}
          value={stage.kind}
          onChange={kind => changeStage({kind})}
        />
        {solution.kind === 'template' ? (
          <FormulaField
            label={t('multiCache.formula.stageLabel')}
            text={stage.template}
            formula={solution.formula}
            values={variables.values}
            onChangeText={template => changeStage({template})}
          />
        ) : (
          <ProjectionFields
            stage={stage}
            earlierStages={stages.slice(0, index)}
            projection={solution.projection}
            values={variables.values}
            onChange={changeStage}
          />
        )}
        <VariableGrid
          editor={editor}
          label={t('multiCache.variables.ofStage')}
          usedNames={includeDependencies(solution.variableNames, variables)}
        />
        {solution.kind === 'template' && (
          <SearchButton
            editor={editor}
            formula={solution.formula}
            stageId={stageId}
          />
        )}
      </Card>
      <Card>
        <KeypadTextField
          content="prose"
          label={t('multiCache.stages.name')}
          placeholder={name}
          value={stage.name}
          maxLength={MAX_NAME_LENGTH}
          onChangeText={text => changeStage({name: text})}
        />
      </Card>
    </KeypadScreen>
  );
}
