import type {TFunction} from 'i18next';
import {useDeferredValue, useMemo} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../common/Card';
import type {InputKind} from '../../common/inputKinds';
import {ExampleCard} from '../ExampleCard';
import {ToolScreen} from '../ToolScreen';
import {PuzzleTextField} from './PuzzleTextField';
import type {TextOutput} from './textOutput';
import {TextOutputCards} from './TextOutputCards';

export interface TextToolScreenProps<Draft> {
  title: string;
  subtitle: string;
  /** Shown while the input is empty. */
  help: string;
  example: string;
  draft: Draft;
  onChangeText: (text: string) => void;
  /** Define it outside the component: the output is memoized on its identity and on `draft`. */
  createOutput: (draft: Draft, t: TFunction) => TextOutput;
  /** By default `example` is entered as the text. */
  onTryExample?: () => void;
  /** By default only the text is cleared. */
  onClear?: () => void;
  inputKind?: InputKind;
  /** The settings above the input field. */
  controls?: ReactNode;
  /** The settings below the input field. */
  secondaryControls?: ReactNode;
  footer?: ReactNode;
  /** Reference cards below the result. */
  children?: ReactNode;
}

/** The screen of a tool that turns one text into another. */
export function TextToolScreen<Draft extends {text: string}>({
  help,
  example,
  draft,
  onChangeText,
  createOutput,
  onTryExample,
  onClear,
  inputKind,
  controls,
  secondaryControls,
  children,
  ...screenProps
}: TextToolScreenProps<Draft>): ReactElement {
  const {t} = useTranslation();
  // The field shows a keystroke first; converting a long text follows at a lower priority.
  const deferredDraft = useDeferredValue(draft);
  const output = useMemo(
    () => (deferredDraft.text === '' ? null : createOutput(deferredDraft, t)),
    [createOutput, deferredDraft, t],
  );

  return (
    <ToolScreen
      {...screenProps}
      resultText={output?.text ?? null}
      onClear={onClear ?? (() => onChangeText(''))}>
      <Card>
        {controls}
        <PuzzleTextField
          label={t('tools.shared.input')}
          kind={inputKind}
          example={example}
          value={draft.text}
          onChangeText={onChangeText}
          error={output?.error}
        />
        {secondaryControls}
      </Card>
      {output ? (
        <TextOutputCards {...output} />
      ) : (
        <ExampleCard
          help={help}
          onTryExample={onTryExample ?? (() => onChangeText(example))}
        />
      )}
      {children}
    </ToolScreen>
  );
}
