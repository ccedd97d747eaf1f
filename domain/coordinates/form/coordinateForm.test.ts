import {COORDINATE_FORMAT_IDS} from '../formatList';
import {
  changeFormat,
  commitField,
  createEmptyForm,
  editField,
  fillForm,
  pasteIntoForm,
  setAngleSign,
} from './editForm';
import {evaluateForm} from './evaluateForm';

const PARIS = {lat: 48.8566, lon: 2.3522};

function createForm(formatId, firstField, secondField = '') {
  return {...createEmptyForm(formatId), firstField, secondField};
}

function typeText(form, text) {
  return [...text].reduce(
    (currentForm, character) =>
      editField(currentForm, 'firstField', currentForm.firstField + character),
    form,
  );
}

describe('evaluateForm', () => {
  it.each([
    ['dm', '47 30.000', '8 15,000', {lat: 47.5, lon: 8.25}],
    ['dm', '47° 30.', '008° 15’', {lat: 47.5, lon: 8.25}],
    ['dm', 'S 47 30', '8 15 w', {lat: -47.5, lon: -8.25}],
    ['dd', '47,5', '-0,25', {lat: 47.5, lon: -0.25}],
    ['dms', '47 30 0', '8°15\'0"', {lat: 47.5, lon: 8.25}],
  ])('reads the %s fields %j and %j', (formatId, first, second, expected) => {
    expect(evaluateForm(createForm(formatId, first, second)).point).toEqual(
      expected,
    );
  });

  it.each([
    ['lv95', "2'600'000", 'N 1 200 000'],
    ['lv03', '600.000', '200000 m'],
  ])('reads the %s fields %j and %j as Bern', (formatId, first, second) => {
    expect(evaluateForm(createForm(formatId, first, second)).point).toEqual({
      lat: expect.closeTo(46.95108, 5),
      lon: expect.closeTo(7.43863, 5),
    });
  });

  it.each([
    ['dm', '47 60.000', 'minutes-out-of-range'],
    ['dd', '90.1', 'latitude-out-of-range'],
    ['dm', 'E 8 15', 'wrong-axis'],
    ['dm', '47 22.3AB', 'contains-variables'],
    ['dm', '47 22.3**', 'contains-variables'],
    ['dm', 'tree', 'no-coordinate'],
    ['lv95', '2900000', 'outside-swiss-grid'],
  ])('rejects the first %s field %j with %s', (formatId, text, code) => {
    expect(
      evaluateForm(createForm(formatId, text)).errors.firstField.code,
    ).toBe(code);
  });

  it.each(['', 'N ', '-'])('reports no error for the beginning %j', text => {
    expect(evaluateForm(createForm('dm', text)).errors).toEqual({});
  });

  it('reads a whole coordinate in one field, whatever the other holds', () => {
    expect(
      evaluateForm(createForm('dm', '48.8566, 2.3522', '8 99')).point,
    ).toEqual(PARIS);
  });
});

describe('editField', () => {
  it('leaves a whole coordinate in its field while it is typed', () => {
    const form = typeText(createEmptyForm('dd'), '48.8566, 2.3522');

    expect(form.firstField).toBe('48.8566, 2.3522');
  });

  it('fills the form when a whole coordinate is pasted', () => {
    const form = editField(
      createEmptyForm('dd'),
      'secondField',
      'S 33° 30 W 70° 15',
    );

    expect(form).toMatchObject({
      firstField: '33.50000',
      secondField: '70.25000',
      latHemisphere: 'S',
      lonHemisphere: 'W',
    });
  });

  it.each(['47 22.327', '47 22'])(
    'keeps the pasted latitude %s in its field',
    text => {
      expect(editField(createEmptyForm('dm'), 'firstField', text)).toEqual(
        createForm('dm', text),
      );
    },
  );

  it('replaces the pasted point with the edited one', () => {
    const form = editField(fillForm('dd', PARIS), 'firstField', '48.8');

    expect(evaluateForm(form).point).toEqual({lat: 48.8, lon: PARIS.lon});
  });
});

describe('commitField', () => {
  it('spreads a typed coordinate over both fields', () => {
    const form = commitField(createForm('dd', '48.8566, 2.3522'), 'firstField');

    expect(form).toMatchObject({
      firstField: '48.85660',
      secondField: '2.35220',
    });
  });

  it('does not round the point of an unedited field', () => {
    const form = commitField(fillForm('plusCode', PARIS), 'firstField');

    expect(changeFormat(form, 'dd').firstField).toBe('48.85660');
  });
});

describe('changeFormat', () => {
  it('returns to the typed digits after passing through every format', () => {
    const typedForm = createForm('dms', '47 22 19.621', '8 32 33.667');

    const form = [...COORDINATE_FORMAT_IDS, 'dms'].reduce(
      changeFormat,
      typedForm,
    );

    expect(form).toMatchObject({
      firstField: '47° 22\' 19.621"',
      secondField: '008° 32\' 33.667"',
    });
  });

  it('has no point in a format that cannot express it', () => {
    expect(
      evaluateForm(changeFormat(fillForm('dd', PARIS), 'lv95')).point,
    ).toBeNull();
  });

  it('restores the point after a format that cannot express it', () => {
    const form = ['lv95', 'dd'].reduce(changeFormat, fillForm('dd', PARIS));

    expect(form.firstField).toBe('48.85660');
  });

  it('keeps unfinished input', () => {
    expect(changeFormat(createForm('dm', '2683386'), 'lv95').firstField).toBe(
      '2683386',
    );
  });
});

describe('pasteIntoForm', () => {
  it('switches to degrees and minutes for a point outside the chosen grid', () => {
    expect(
      pasteIntoForm(createEmptyForm('lv95'), '48.8566, 2.3522').formatId,
    ).toBe('dm');
  });
});

describe('setAngleSign', () => {
  it('overrides a typed minus', () => {
    const form = setAngleSign(
      createForm('dd', '-47.5', '8'),
      'firstField',
      false,
    );

    expect(evaluateForm(form).point).toEqual({lat: 47.5, lon: 8});
  });

  it('mirrors a pasted point without rounding it', () => {
    const form = setAngleSign(
      fillForm('dm', {lat: 47.37213, lon: 8.54269}),
      'secondField',
      true,
    );

    expect(evaluateForm(form).point).toEqual({lat: 47.37213, lon: -8.54269});
  });
});
