import { randomUUID } from 'node:crypto';
import { expect, jest, test } from '@jest/globals';
import DateTimePicker from '@react-native-community/datetimepicker';
import { printAsync } from 'expo-print';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';
import { resolveSyncedProjectId, submitEdits, usePlannerStore } from '@/stores/planner';
import { startSession } from '@/stores/session';
import { buildProjectEdits } from '@/utils/planner/build-edits';
import { TEST_SESSION } from './api/routes/auth';
import { createMakeover } from './api/routes/makeovers';
import { createProject } from './api/routes/planner';
import { api } from './api/server';
import { flushUpdates, pressControl, renderApp, setOnline, typeText } from './support/render-app';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => () => null);
// Jest renders no native scroll view, which Reanimated reports as an uninitialised ref.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

async function openProject(tab = 'phases', fields = {}) {
  const project = createProject({
    phases: [{ name: 'Plan', tasks: [{ title: 'Measure' }] }, { name: 'Tile' }],
    shoppingItems: [{ name: 'Grout', quantity: 2, priceEur: 10 }],
    ...fields,
  });
  api.records.projects.push(project);
  await renderApp(`/project/${project.id}?tab=${tab}`);
  return project;
}

const getSavedProject = () => api.records.projects[0];

async function tickTaskWithExpiredToken() {
  await openProject();
  api.failRoute('PATCH /tasks/:id', 'unauthorized');
  await pressControl('Measure', 'checkbox');
  api.setRoute('PATCH /tasks/:id', () => undefined);
  api.requests = [];
}

async function signIn(session) {
  await act(() => startSession(session));
  await flushUpdates();
}

test('a project created offline opens at once and is sent on reconnection', async () => {
  await renderApp('/projects');
  await setOnline(false);
  await pressControl('New project');
  await typeText('Project name', 'Deck');
  await pressControl('Terrace', 'radio');
  await pressControl('Start with the usual order of work', 'checkbox');
  await pressControl('Create project');
  expect(screen.getByText('No phases yet')).toBeOnTheScreen();
  await setOnline(true);
  expect(api.records.projects).toMatchObject([{ name: 'Deck', roomType: 'terrace', phases: [] }]);
});

test('a failed first load does not look like an empty list', async () => {
  api.failRoute('GET /projects', 'internal_error');
  await renderApp('/projects');
  expect(await screen.findByText("That didn't load")).toBeOnTheScreen();
});

test('editing a project sends only the changed field', async () => {
  await openProject();
  await pressControl('More actions');
  await pressControl('Edit project', 'menuitem');
  await typeText('Budget (€)', '15');
  await pressControl('Save');
  expect(api.getRequests('PATCH /projects/:id')[0].body).toEqual({
    budgetEur: 15,
    updatedAt: expect.any(String),
  });
  expect(screen.getByText('€5.00 over')).toBeOnTheScreen();
});

test('deleting a project returns to the list', async () => {
  await openProject();
  await pressControl('More actions');
  await pressControl('Delete project', 'menuitem');
  await pressControl('Delete project');
  expect(await screen.findByText('Plan your first room')).toBeOnTheScreen();
});

test('the menu moves a phase up', async () => {
  await openProject();
  await pressControl('Actions for Tile');
  await pressControl('Move up', 'menuitem');
  expect(getSavedProject().phases).toMatchObject([{ name: 'Tile' }, { name: 'Plan' }]);
});

test('a past date from the picker is saved as its local day and marked overdue', async () => {
  await openProject();
  await pressControl('Measure');
  await pressControl(/^Due date/);
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(2020, 5, 3, 0, 15));
  await pressControl('Save');
  expect(getSavedProject().phases[0].tasks[0].dueDate).toBe('2020-06-03');
  expect(screen.getByText('Overdue since 3 Jun 2020')).toBeOnTheScreen();
});

test('closing a changed form asks first and keeps the text', async () => {
  await openProject('shopping');
  await pressControl('Add item');
  await typeText('Item name', 'Tiles');
  await pressControl('Close');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Item name')).toHaveDisplayValue('Tiles');
});

test('an item is deleted after a confirmation', async () => {
  await openProject('shopping');
  await pressControl(/^Grout/);
  await pressControl('Delete item');
  await pressControl('Delete');
  expect(getSavedProject().shoppingItems).toEqual([]);
});

test('the shopping list goes to the system print dialog', async () => {
  await openProject('shopping');
  await pressControl('Print or save as PDF');
  expect(printAsync).toHaveBeenCalledWith({ html: expect.stringMatching(/Grout.*2 pieces.*€20\.00/) });
});

test('a refused edit is named in a banner', async () => {
  await openProject();
  api.failRoute('PATCH /tasks/:id', 'not_found');
  await pressControl('Measure', 'checkbox');
  expect(screen.getByText('“Measure”: It was deleted on another device.')).toBeOnTheScreen();
});

test('a failed sync is retried without user action', async () => {
  await openProject();
  api.failRoute('PATCH /tasks/:id', 'internal_error');
  await pressControl('Measure', 'checkbox');
  await flushUpdates(2100);
  expect(api.getRequests('PATCH /tasks/:id')).toHaveLength(2);
});

test('after an expired token, the same user signing in sends the queue', async () => {
  await tickTaskWithExpiredToken();
  await signIn(TEST_SESSION);
  expect(api.getRequests('PATCH /tasks/:id')).toMatchObject([{ body: { done: true } }]);
});

test('after an expired token, another user signing in gets none of the data', async () => {
  await tickTaskWithExpiredToken();
  api.failRoute('GET /projects', 'internal_error');
  await signIn({ token: 'other-token', user: { id: randomUUID(), email: 'other@example.com' } });
  expect(usePlannerStore.getState()).toMatchObject({ isLoaded: true, projects: [], queue: [] });
  expect(api.getRequests('PATCH /tasks/:id')).toEqual([]);
});

test('adding a makeover to a project twice duplicates nothing', async () => {
  const makeover = createMakeover({
    safetyWarnings: [{ topic: 'gas', text: 'Call a gas fitter.', emergency: false }],
  });
  api.records.makeovers.push(makeover);
  await renderApp(`/makeover/${makeover.id}`);
  await setOnline(false);
  await pressControl('Add to project');
  await pressControl('Put the materials on the shopping list', 'checkbox');
  await pressControl('New project');
  await pressControl('Create and add');
  await pressControl('Add its materials and tasks');
  await pressControl(/^Bathroom/);
  await setOnline(true);

  expect(api.getRequests('PATCH /makeovers/:id')).toHaveLength(1);
  expect(api.getRequests('POST /tasks').filter(({ body }) => body.sourceKey === 'safety:gas')).toHaveLength(
    1,
  );
  expect(getSavedProject().shoppingItems).toMatchObject([{ quantity: 5, unit: 'box', packSize: '1.44 m²' }]);
});

test('a makeover waits until its queued project is on the server', async () => {
  await renderApp('/projects');
  const { projectId, edits } = buildProjectEdits({ name: 'Deck', roomType: 'terrace', budgetEur: 900 });
  await act(async () => {
    submitEdits(...edits);
    expect(await resolveSyncedProjectId(projectId)).toBe(projectId);
    expect(api.records.projects).toMatchObject([{ id: projectId, budgetEur: 900 }]);
  });
});

test('a makeover for a deleted project is sent without a project', async () => {
  await renderApp('/projects');
  expect(await act(() => resolveSyncedProjectId(randomUUID()))).toBeNull();
});

test('a rented kitchen gets the order of work that strips nothing out', async () => {
  await renderApp('/projects');
  await pressControl('New project');
  await typeText('Project name', 'Flat');
  await pressControl('Kitchen', 'radio');
  await pressControl(/I rent/, 'checkbox');
  await pressControl('Create project');
  expect(getSavedProject().phases.map(({ name }) => name)).toEqual(['Plan', 'Prepare', 'Surfaces', 'Finish']);
});
