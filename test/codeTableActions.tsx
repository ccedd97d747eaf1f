import {fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {Provider as StoreProvider} from 'react-redux';
import {loadCodeTableIndex} from '../assets/code-tables/loader';
import {ServicesContext} from '../hooks/useServices';
import {createI18n} from '../i18n/createI18n';
import {createStore} from '../redux/createStore';
import {CodeTableScreen} from '../screens/CodeTableScreen';
import {createFakeServices} from './fakes/createFakeServices';
import {enterText, flushPromises, openTab} from './renderApp';

const i18n = createI18n('en');

/** Renders the table screen without the navigators, which is several times quicker. */
export function renderCodeTable(tableId, serviceOverrides) {
  const services = createFakeServices(serviceOverrides);
  render(
    <ServicesContext value={services}>
      <StoreProvider store={createStore(services)}>
        <I18nextProvider i18n={i18n}>
          <CodeTableScreen
            navigation={{goBack: jest.fn()}}
            route={{params: {tableId}}}
          />
        </I18nextProvider>
      </StoreProvider>
    </ServicesContext>,
  );
  return services;
}

function getTableName(tableId) {
  return loadCodeTableIndex().find(({id}) => id === tableId).name.en;
}

/** Searches the list for the table and opens it. */
export async function openCodeTable(tableId) {
  await openTab('Code Tables');
  await enterText('Search tables', getTableName(tableId));
  fireEvent.press(screen.getByText(getTableName(tableId)));
  await flushPromises();
}

/** Presses the controls with these accessibility labels, in order. */
export function pressKeys(labels) {
  for (const label of labels) {
    fireEvent.press(screen.getByLabelText(label));
  }
}

export function getDecodedText() {
  return screen.queryByTestId('decoded-text')?.props.children ?? '';
}

export function listEncodedSymbols() {
  return screen
    .queryAllByLabelText(/^Symbol for /)
    .map(symbol => symbol.props['aria-label'].replace('Symbol for ', ''));
}
