import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, useWindowDimensions} from 'react-native';
import {formatExactCoordinate} from '../../domain/coordinates/formatExactCoordinate';
import {formatDegreesMinutes} from '../../domain/coordinates/formats/degreesMinutes';
import {
  MAX_COORDINATE_TEXT_LENGTH,
  parseCoordinate,
} from '../../domain/coordinates/parseCoordinate';
import {CURRENT_LOCATION} from '../../hooks/useCoordinateInput';
import type {CoordinateInput} from '../../hooks/useCoordinateInput';
import {TextField} from '../common/TextField';
import {LocationNotice} from '../location/LocationNotice';
import {CandidateChoice} from './CandidateChoice';
import {CoordinateSourceButtons} from './CoordinateSourceButtons';
import {getCoordinateErrorMessage} from './getCoordinateErrorMessage';

interface CoordinateFieldProps {
  label: string;
  /** The result of `useCoordinateInput` for the field's value. */
  input: CoordinateInput;
  onChange: (value: string) => void;
}

const EXAMPLE_TEXT = 'N47 22.327 E8 32.561';

/** The width of degrees and minutes at the default text size, with padding. */
const SINGLE_LINE_WIDTH = 284;

/** A field for a whole coordinate in any format. Its parts are children of a `Card`. */
export function CoordinateField({
  label,
  input,
  onChange,
}: CoordinateFieldProps): ReactElement {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  const [isFocused, setIsFocused] = useState(false);
  const {value, point, error, locationStatus} = input;
  const pointText = point ? formatDegreesMinutes(point) : '';

  function getText(): string {
    if (!locationStatus) {
      return value;
    }
    // New fixes must not change the text under the cursor.
    return isFocused ? '' : pointText;
  }

  function getHint(): string | undefined {
    if (locationStatus) {
      return t(
        point ? 'coordinates.followsLocation' : 'coordinates.typeInstead',
      );
    }
    return point && value !== pointText
      ? t('coordinates.readAs', {coordinate: pointText})
      : undefined;
  }

  function pasteText(text: string): void {
    const pastedPoint = parseCoordinate(text);
    onChange(pastedPoint.ok ? formatExactCoordinate(pastedPoint.value) : text);
  }

  function followLocation(): void {
    Keyboard.dismiss();
    onChange(CURRENT_LOCATION);
  }

  return (
    <>
      <TextField
        kind="numericText"
        label={label}
        value={getText()}
        example={locationStatus ? undefined : EXAMPLE_TEXT}
        placeholder={t('coordinates.myLocation')}
        maxLength={MAX_COORDINATE_TEXT_LENGTH}
        error={error && getCoordinateErrorMessage(t, error)}
        hint={getHint()}
        multiline={width < SINGLE_LINE_WIDTH * fontScale}
        submitBehavior="blurAndSubmit"
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {error && (
        <CandidateChoice
          error={error}
          onChoose={candidate => onChange(formatExactCoordinate(candidate))}
        />
      )}
      {locationStatus && <LocationNotice status={locationStatus} />}
      <CoordinateSourceButtons
        fieldLabel={label}
        onPaste={pasteText}
        onUseLocation={followLocation}
      />
    </>
  );
}
