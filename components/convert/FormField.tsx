import type {ReactElement, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import type {FieldLayout} from '../../domain/coordinates/coordinateFormat';
import {FIELD_AXES} from '../../domain/coordinates/form/coordinateForm';
import type {
  CoordinateForm,
  FieldName,
} from '../../domain/coordinates/form/coordinateForm';
import {
  commitField,
  editField,
  fillForm,
  formatFields,
  setAngleSign,
} from '../../domain/coordinates/form/editForm';
import type {FormEvaluation} from '../../domain/coordinates/form/evaluateForm';
import {COORDINATE_FORMATS} from '../../domain/coordinates/formatList';
import {MAX_COORDINATE_TEXT_LENGTH} from '../../domain/coordinates/parseCoordinate';
import {TextField} from '../common/TextField';
import {CandidateChoice} from '../coordinates/CandidateChoice';
import {EastWestChoice} from '../coordinates/EastWestChoice';
import {EXAMPLE_POINT} from '../coordinates/examplePoint';
import {getCoordinateErrorMessage} from '../coordinates/getCoordinateErrorMessage';
import {HemisphereButton} from './HemisphereButton';

interface FormFieldProps {
  name: FieldName;
  form: CoordinateForm;
  evaluation: FormEvaluation;
  onChange: (form: CoordinateForm) => void;
  /** Moves the focus on when the return key is pressed. */
  onNext?: () => void;
  ref?: Ref<TextInput>;
}

const LABELS = {
  angles: {firstField: 'latitude', secondField: 'longitude'},
  swissGrid: {firstField: 'easting', secondField: 'northing'},
  text: {firstField: 'coordinate', secondField: 'coordinate'},
} as const satisfies Record<FieldLayout['kind'], Record<FieldName, string>>;

/** One field of the Convert form, with its hemisphere, error and choices. */
export function FormField({
  name,
  form,
  evaluation,
  onChange,
  onNext,
  ref,
}: FormFieldProps): ReactElement {
  const {t} = useTranslation();
  const {kind} = COORDINATE_FORMATS[form.formatId].fieldLayout;
  const error = evaluation.errors[name];
  const examples = formatFields(form.formatId, EXAMPLE_POINT);

  function changeSign(isNegative: boolean): void {
    onChange(setAngleSign(form, name, isNegative));
  }

  function commitText(): void {
    const committedForm = commitField(form, name);
    if (committedForm !== form) {
      onChange(committedForm);
    }
  }

  return (
    <>
      <TextField
        ref={ref}
        kind={kind === 'text' ? 'ascii' : 'numericText'}
        label={t(`convert.fields.${LABELS[kind][name]}`)}
        value={form[name]}
        example={examples?.[name === 'firstField' ? 0 : 1]}
        maxLength={MAX_COORDINATE_TEXT_LENGTH}
        error={error && getCoordinateErrorMessage(t, error)}
        leading={
          kind === 'angles' && (
            <HemisphereButton
              axis={FIELD_AXES[name]}
              isNegative={evaluation.isNegative[name]}
              onChange={changeSign}
            />
          )
        }
        enterKeyHint={onNext ? 'next' : 'done'}
        submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
        onChangeText={text => onChange(editField(form, name, text))}
        onSubmitEditing={onNext ?? commitText}
        onBlur={commitText}
      />
      {error && 'candidates' in error ? (
        <CandidateChoice
          error={error}
          onChoose={point => onChange(fillForm(form.formatId, point))}
        />
      ) : (
        error?.code === 'ambiguous-hemisphere' && (
          <EastWestChoice onChoose={changeSign} />
        )
      )}
    </>
  );
}
