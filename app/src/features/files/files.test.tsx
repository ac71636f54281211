import { filesApi } from '@hjs/domain/api/files';
import { LIMITS } from '@hjs/domain/limits';
import { FILE_TOO_LARGE, FILE_TYPE_REFUSED, RESUME_NOT_PDF } from '@hjs/domain/schemas/file';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { useState } from 'react';

import { clearLocalData } from '@/store/local-data';
import { fakeApi, refuse } from '@/testing/fake-api';
import { renderApp, settle } from '@/testing/render';

import { FileAttachment } from './components/FileAttachment';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const ID = '3f0c7f0e-0000-4000-8000-000000000001';
const PDF = { id: ID, name: 'card.pdf', mime: 'application/pdf', bytes: 8 };
const PHOTO = { id: ID, name: 'Photo.jpg', mime: 'image/jpeg', bytes: 2000 };

function cached(name, bytes) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  return file;
}

/** A picker may report neither size nor type. */
function offerDocument(bytes) {
  const file = cached('picked', bytes);
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ assets: [{ uri: file.uri, name: 'card.pdf' }] });
  return file;
}

async function launch({ value = null, pdfOnly = false } = {}) {
  const onChange = jest.fn();
  function Form() {
    const [fileId, setFileId] = useState(value);
    onChange.mockImplementation(setFileId);
    return <FileAttachment label="Scan" value={fileId} onChange={onChange} pdfOnly={pdfOnly} />;
  }
  await renderApp({ home: Form });
  return onChange;
}

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

// Node's FormData would turn React Native's kind of part into text.
const append = jest.spyOn(FormData.prototype, 'append');
const sentParts = () =>
  fakeApi
    .callsTo(filesApi.upload)
    .map(({ body }) => append.mock.calls[append.mock.contexts.indexOf(body)][1]);

beforeEach(() => {
  jest.clearAllMocks();
  global.FileReader = class {
    async readAsDataURL(blob) {
      this.result = `data:${blob.type};base64,${btoa(await blob.text())}`;
      this.onload();
    }
  };
  fakeApi.on(filesApi.upload, PDF);
});

test('a 12 MB HEIC goes as a smaller JPEG, and no copy stays on the phone', async () => {
  const heic = cached('IMG_1.HEIC', 12 * 1024 * 1024);
  const jpeg = cached('new.jpg', 2000);
  const saveAsync = jest.fn(async () => ({ uri: jpeg.uri }));
  const editor = {
    resize: jest.fn(() => editor),
    renderAsync: async () => ({ width: 3024, height: 4032, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(editor);
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ assets: [{ uri: heic.uri }] });
  fakeApi.on(filesApi.upload, PHOTO);

  const onChange = await launch();
  await press('Choose photo');
  expect(editor.resize).toHaveBeenCalledWith({ height: 2560 });
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(sentParts()).toEqual([{ uri: jpeg.uri, name: 'Photo', type: 'image/jpeg' }]);
  expect(onChange).toHaveBeenCalledWith(ID);
  expect(screen.getByText('Photo · 2 KB')).toBeOnTheScreen();
  expect([heic.exists, jpeg.exists]).toEqual([false, false]);
});

test('a file is measured on the disk: one byte over 10 MB is never sent', async () => {
  await launch();
  offerDocument(LIMITS.fileBytes + 1);
  await press('Choose file');
  expect(screen.getByText(FILE_TOO_LARGE)).toBeOnTheScreen();
  expect(sentParts()).toEqual([]);

  const { uri } = offerDocument(LIMITS.fileBytes);
  await press('Choose file');
  expect(sentParts()).toEqual([{ uri, name: 'card.pdf', type: 'application/octet-stream' }]);
  expect(screen.queryByText(FILE_TOO_LARGE)).toBeNull();
});

test('a refused replacement says why, and the old file stays', async () => {
  fakeApi.on(filesApi.describe, PDF);
  fakeApi.on(filesApi.upload, refuse(415, 'unsupported_type', FILE_TYPE_REFUSED));
  const onChange = await launch({ value: ID });
  offerDocument(10);
  await press('Replace');
  await press('Choose file');
  expect(screen.getByText(FILE_TYPE_REFUSED)).toBeOnTheScreen();
  expect(screen.getByText('card.pdf')).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();
});

test('where only a PDF will do, no camera is offered and a renamed photo is refused', async () => {
  fakeApi.on(filesApi.upload, PHOTO);
  const onChange = await launch({ pdfOnly: true });
  expect(screen.queryByText('Take photo')).toBeNull();
  offerDocument(10);
  await press('Choose file');
  expect(screen.getByText(RESUME_NOT_PDF)).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();
});

test('a denied camera says what to do, and backing out of a picker says nothing', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false });
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  await launch();
  await press('Take photo');
  expect(screen.getByText(/Allow the camera in Settings/)).toBeOnTheScreen();
  await press('Choose photo');
  expect(screen.queryByText(/Allow the camera|went wrong/)).toBeNull();
});

test('a canceled upload attaches nothing', async () => {
  let answer;
  fakeApi.on(filesApi.upload, () => new Promise((resolve) => (answer = resolve)));
  const onChange = await launch();
  offerDocument(10);
  await press('Choose file');
  await press('Cancel upload');
  answer(PDF);
  await settle();
  expect(onChange).not.toHaveBeenCalled();
  expect(screen.getByText('Choose file')).toBeOnTheScreen();
  expect(screen.queryByText(/went wrong/)).toBeNull();
});

test('a PDF goes to the system under its name, and signing out removes it', async () => {
  fakeApi.on(filesApi.describe, PDF);
  fakeApi.on(filesApi.download, { type: PDF.mime, text: async () => '%PDF-1.7' });
  await launch({ value: ID });
  await press('View card.pdf');
  const [uri, options] = jest.mocked(shareAsync).mock.calls[0];
  expect([new File(uri).name, options.mimeType]).toEqual(['card.pdf', PDF.mime]);
  expect(await new File(uri).text()).toBe('%PDF-1.7');
  await act(clearLocalData);
  expect(new File(uri).exists).toBe(false);
});
