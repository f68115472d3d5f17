import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { MAX_IMPORT_BYTES } from '../../domain/import/limits';
import { PROJECT, renderScreen, USER } from '../../test/support/phone/renderScreen';
import { pickDocuments } from '../services/filePickers';
import { ImportScreen } from './ImportScreen';
import { PasteTasksScreen } from './PasteTasksScreen';

jest.mock('../services/filePickers', () => ({ pickDocuments: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ base64: async () => 'VGl0bGU=' })),
}));

const PREVIEW = {
  importId: 'import',
  format: 'spreadsheet',
  projectNames: ['Party'],
  taskCount: 1,
  priorities: [{ name: 'High', quadrant: 1, taskCount: 1, openCount: 1, titles: ['Book a room'] }],
  people: [{ name: USER.displayName, email: '', taskCount: 1 }],
  columns: [{ name: 'Task', field: 'title', example: 'Book a room' }],
  hasHeader: true,
  ambiguousDate: null,
  warnings: [{ line: 2, title: 'Book a room', reason: 'unreadable_date', value: 'soon' }],
};

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

async function chooseFile({ sizeBytes = 5, preview, importFile } = {}) {
  pickDocuments.mockResolvedValue([{ name: 'Party.csv', uri: 'file:///Party.csv', sizeBytes }]);
  const operations = {
    'transfer.previewFile': () => ({ ...PREVIEW, ...preview }),
    'transfer.importFile': importFile,
  };
  await renderScreen(ImportScreen, { operations });
  await pressButton('Choose a file');
}

test('a file over the size limit is refused on the device', async () => {
  await chooseFile({ sizeBytes: MAX_IMPORT_BYTES + 1 });
  expect(await screen.findByText(/larger than 20 MB/)).toBeOnTheScreen();
});

test('the preview matrix follows a changed priority', async () => {
  await chooseFile();
  await pressButton(/High/);
  fireEvent.press(await screen.findByRole('radio', { name: /Later/ }));
  expect(within(screen.getByTestId('preview-cell-4')).getByText('Book a room')).toBeOnTheScreen();
});

test('an ambiguous date blocks the import', async () => {
  await chooseFile({ preview: { ambiguousDate: { line: 2, value: '03/04/2027' } } });
  expect(await screen.findByRole('button', { name: 'Choose day or month first' })).toBeDisabled();
});

test('a running import shows its progress', async () => {
  await chooseFile({ importFile: () => new Promise(() => {}) });
  await pressButton('Import 1 task');
  expect(await screen.findByRole('progressbar', { name: 'Importing 0 of 1' })).toBeOnTheScreen();
});

test('an interrupted import can be run again', async () => {
  const importFile = jest
    .fn()
    .mockRejectedValueOnce({ reason: 'network' })
    .mockResolvedValue({ projects: [{ id: 'party', name: 'Party', taskCount: 1 }] });
  await chooseFile({ importFile });
  await pressButton('Import 1 task');
  await screen.findByText(/was interrupted/);
  await pressButton('Import 1 task');
  expect(await screen.findByText('1 task imported')).toBeOnTheScreen();
});

test('pasted lines are sent for the open project', async () => {
  const importLines = jest.fn(() => new Promise(() => {}));
  await renderScreen(PasteTasksScreen, {
    params: { projectId: PROJECT.id },
    operations: { 'transfer.importLines': importLines },
  });
  fireEvent.changeText(screen.getByLabelText('One task on each line'), 'One\nTwo');
  await pressButton('Add 2 tasks');
  await waitFor(() =>
    expect(importLines).toHaveBeenCalledWith(
      expect.objectContaining({ projectId: PROJECT.id, text: 'One\nTwo' })
    )
  );
});
