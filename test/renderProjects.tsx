import {fireEvent, screen, within} from '@testing-library/react-native';
import {createFakeStorage} from './fakes/createFakeStorage';
import {openTool, pressButton, renderApp} from './renderApp';

export const PROJECTS_KEY = 'projects:v1';

export function createProjectStorage(projects) {
  return createFakeStorage({[PROJECTS_KEY]: JSON.stringify(projects)});
}

/** Launches the app with `projects` stored and opens their list. */
export async function renderProjectList(projects) {
  const services = await renderApp({storage: createProjectStorage(projects)});
  await openTool('Multi-Cache');
  return services;
}

export function openProject(name) {
  return pressButton(new RegExp(`^${name}`));
}

export async function renderProject(project) {
  const services = await renderProjectList([project]);
  await openProject(project.name);
  return services;
}

export function focusField(label) {
  fireEvent(screen.getByLabelText(label), 'focus');
}

export function pressKeys(...names) {
  for (const name of names) {
    fireEvent.press(
      within(screen.getByTestId('keypad')).getByRole('button', {name}),
    );
  }
}
