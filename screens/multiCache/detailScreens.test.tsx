import {fireEvent, screen} from '@testing-library/react-native';
import {CHAPEL, FOUNTAINS, RIDGE} from '../../test/fixtures/projects';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
} from '../../test/renderApp';
import {focusField, renderProject} from '../../test/renderProjects';

describe('StageScreen', () => {
  it('evaluates a new stage with the values of the project', async () => {
    await renderProject(RIDGE);

    await pressButton('Project menu');
    await pressButton('Add a stage');
    await enterText('Formula or coordinates', 'N 47° 20.(B+2)AB E 008° 29.471');
    await pressButton('Back');

    expect(screen.getByText('927 m from stage 1')).toBeVisible();
  });

  it('also shows a projection on the ellipsoid', async () => {
    await renderProject(CHAPEL);
    await pressButton(/Wayside cross/);

    await enterText('Distance', '5000');

    expect(screen.getByText(/^On the WGS84 ellipsoid/)).toBeVisible();
  });

  it('keeps the formula while the stage is a projection', async () => {
    await renderProject(CHAPEL);
    await pressButton(/Stage 3/);

    await pressControl('radio', 'Projection');
    await pressControl('radio', 'Formula');

    expect(screen.getByDisplayValue(CHAPEL.stages[2].template)).toBeVisible();
  });

  it('leaves a projection unsolved when its start is deleted', async () => {
    await renderProject(CHAPEL);
    await pressButton(/Village church/);

    await pressButton('Delete stage');
    await pressButton('Delete');

    expect(
      screen.getByRole('button', {name: /Wayside cross/}),
    ).toHaveTextContent(/Incomplete/);
  });
});

describe('VariableScreen', () => {
  async function enterWord(name, word) {
    await renderProject(FOUNTAINS);
    focusField(`Value of ${name}`);
    await pressButton('From a word');
    await enterText('Word or number', word);
  }

  it('shows the source beside the value', async () => {
    await enterWord('D', 'Anno 1874');

    await pressControl('radio', /Digital root/);
    await pressButton('Back');

    expect(screen.getByLabelText('Value of D')).toHaveDisplayValue('2');
    expect(screen.getByText('Digital root of “Anno 1874”')).toBeVisible();
  });

  it('keeps a typed value until a method is picked', async () => {
    await enterWord('A', 'Linde');

    expect(screen.getByText('A = 3')).toBeVisible();
  });

  it('shows a question beside its variable', async () => {
    await enterWord('D', '');

    await enterText('Question', 'How many spouts?');
    await pressButton('Back');

    expect(screen.getByText('How many spouts?')).toBeVisible();
  });
});

describe('MissingValuesScreen', () => {
  async function openSearch(project) {
    await renderProject(project);
    await pressButton('Find missing values');
  }

  it('shows how far each unknown can move the result', async () => {
    await openSearch(CHAPEL);

    expect(await screen.findByText('C: at most 1.67 km')).toBeVisible();
    expect(screen.getByText('D: at most 11 m')).toBeVisible();
  });

  it('measures the maximum distance from the last solved stage', async () => {
    await openSearch(CHAPEL);

    await enterText('Max. distance', '400');

    expect(await screen.findByText('30 candidates')).toBeVisible();
  });

  it('leaves the reading of short decimals to the user', async () => {
    await openSearch({...FOUNTAINS, template: 'N 46° 12.(D×7) E 006° 09.734'});

    await pressButton(/12\.042/);

    expect(screen.getByText('Pick a reading')).toBeVisible();
  });

  it('keeps its ranges and filters when it is left', async () => {
    await openSearch(FOUNTAINS);
    await enterText('Highest value of D', '4');
    await enterText('Checksum', '50');

    await pressButton('Back');
    await pressButton('Find missing values');

    expect(screen.getByLabelText('Highest value of D')).toHaveDisplayValue('4');
    expect(screen.getByLabelText('Checksum')).toHaveDisplayValue('50');
  });

  it('stops when it is cancelled', async () => {
    await openSearch(CHAPEL);

    fireEvent.press(screen.getByRole('button', {name: 'Cancel'}));
    await advanceTime(1000);

    expect(screen.getByText(/^Cancelled at 0%/)).toBeVisible();
  });

  it('shows no stale candidates beside an invalid range', async () => {
    await openSearch(FOUNTAINS);
    await screen.findByText('10 candidates');

    await enterText('Lowest value of D', '12');

    expect(screen.getByText(/^D needs two whole numbers/)).toBeVisible();
    expect(screen.queryByText('D=0')).toBeNull();
  });

  it('explains the limit of six unknowns', async () => {
    await renderProject({...FOUNTAINS, template: 'N 47° 2T.UVW E 008° 32.XYZ'});

    await pressButton('Project menu');
    await pressButton('Find missing values');

    expect(screen.getByText(/up to six empty variables/)).toBeVisible();
  });
});
