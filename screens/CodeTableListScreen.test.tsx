import {screen} from '@testing-library/react-native';
import {loadCodeTableIndex} from '../assets/code-tables/loader';
import {openCodeTable} from '../test/codeTableActions';
import {
  advanceTime,
  enterText,
  openTab,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '../test/renderApp';

async function renderList() {
  const services = await renderApp();
  await openTab('Code Tables');
  return services;
}

function listTableNames() {
  return screen.queryAllByTestId('table-name').map(name => name.props.children);
}

describe('the code table list', () => {
  it('states how many tables there are', async () => {
    await renderList();

    const tableCount = loadCodeTableIndex().length;
    expect(
      screen.getByText(`${tableCount} symbol alphabets, all offline`),
    ).toBeVisible();
  });

  it('renders only the rows near the viewport', async () => {
    await renderList();

    await advanceTime(1000);

    expect(listTableNames().length).toBeGreaterThan(5);
    expect(listTableNames().length).toBeLessThan(30);
  });

  it('is sorted in the language of the app', async () => {
    await renderApp({localeProvider: {getLanguageCodes: () => ['de']}});

    await openTab(/Code/);

    expect(listTableNames().slice(0, 8)).toContain('Ägyptische Hieroglyphen');
  });

  it('finds Pigpen for "Freimaurer"', async () => {
    await renderList();

    await enterText('Search tables', 'Freimaurer');

    expect(listTableNames()).toContain('Pigpen');
  });

  it('filters by category', async () => {
    await renderList();

    await pressControl('radio', 'Fiction');

    expect(listTableNames()).toContain('Klingon (pIqaD)');
    expect(listTableNames()).not.toContain('Abaddon code');
  });

  it('opens the symbol search with Draw', async () => {
    await renderList();

    await pressButton('Draw');

    expect(screen.getByText('Draw a symbol')).toBeVisible();
  });

  it('returns to all tables from a search without results', async () => {
    await renderList();
    await enterText('Search tables', 'qqq');

    await pressButton('Show all tables');

    expect(screen.getByText('All tables')).toBeVisible();
  });

  it('offers the matches of other categories', async () => {
    await renderList();
    await pressControl('radio', 'Colours');
    await enterText('Search tables', 'Klingon');

    await pressButton('Search all categories');

    expect(listTableNames()).toEqual(['Klingon (pIqaD)']);
  });
});

describe('favourite tables', () => {
  async function renderListWithFavourite() {
    const services = await renderList();
    await enterText('Search tables', 'Pigpen');
    await pressButton('Add Pigpen to favourites');
    await pressButton('Clear search');
    return services;
  }

  it('are pinned at the top', async () => {
    await renderListWithFavourite();

    expect(listTableNames()[0]).toBe('Pigpen');
  });

  it('stay pinned after a relaunch', async () => {
    await relaunchApp(await renderListWithFavourite());

    await openTab('Code Tables');

    expect(listTableNames()[0]).toBe('Pigpen');
  });

  it('are hidden by a search that they do not match', async () => {
    await renderListWithFavourite();

    await enterText('Search tables', 'Klingon');

    expect(listTableNames()).toEqual(['Klingon (pIqaD)']);
  });

  it('can be removed', async () => {
    await renderListWithFavourite();

    await pressButton('Remove Pigpen from favourites');

    expect(screen.queryByText('Favourites')).toBeNull();
  });

  it('can be added from the open table', async () => {
    await renderApp();
    await openCodeTable('morse');

    await pressButton('Add Morse code to favourites');
    await pressButton('Back');
    await pressButton('Clear search');

    expect(listTableNames()[0]).toBe('Morse code');
  });
});
