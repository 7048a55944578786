import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { addPages, getDraft, movePage, removePage, resetDraft } from '../src/services/capture/draft';
import { shrunkSize } from '../src/utils/pageFiles';

// A phone's cache, pickers and image library, as their types describe them.
const mockCache = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchCameraAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    return {
      exists: mockCache.has(uri),
      size: mockCache.get(uri).length,
      bytes: async () => Uint8Array.from(mockCache.get(uri), (character) => character.charCodeAt(0)),
      delete: () => mockCache.delete(uri),
    };
  },
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri) {
      let size = { width: 6000, height: 8000 };
      const saveAsync = async () => {
        mockCache.set('redrawn', `${uri} ${size.width}x${size.height}`);
        return { uri: 'redrawn' };
      };
      const context = {
        release() {},
        resize: (wanted) => ((size = wanted), context),
        async renderAsync() {
          if (mockCache.get(uri).includes('cut short')) throw new Error('Cannot decode');
          return { ...size, saveAsync, release() {} };
        },
      };
      return context;
    },
  },
}));

const PHOTO = '\xff\xd8\xff GPS 29.76N';
const contents = () => getDraft().pages.map(({ bytes }) => String.fromCharCode(...bytes));

function choose(files) {
  for (const [name, content] of Object.entries(files)) mockCache.set(name, content);
  getDocumentAsync.mockResolvedValue({ assets: Object.keys(files).map((name) => ({ name, uri: name })) });
  return addPages('files');
}

beforeEach(() => resetDraft());
afterEach(() => expect([...mockCache.keys()]).toEqual([]));

test('a photo is redrawn smaller, and no copy stays in the cache', async () => {
  mockCache.set('shot', PHOTO);
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue({ assets: [{ uri: 'shot' }] });
  await addPages('camera');
  expect(contents()).toEqual(['shot 1800x2400']);
});

test('a denied camera is reported and the pages stay', async () => {
  await choose({ 'a.jpg': PHOTO });
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await addPages('camera');
  expect(getDraft()).toMatchObject({ cameraDenied: true, pages: { length: 1 } });
});

test('the bytes decide what a file is, not its name', async () => {
  await choose({ 'heic.jpg': '\0\0\0\x18ftypheic', 'pdf.jpg': '\n%PDF-1.7' });
  expect(getDraft().pages.map(({ mime }) => mime)).toEqual(['image/jpeg', 'application/pdf']);
});

test('each bad file is named and the good ones are kept', async () => {
  await choose({ 'empty.jpg': '', 'good.jpg': PHOTO, 'notes.pdf': 'hello', 'half.jpg': `${PHOTO} cut short` });
  expect(contents()).toEqual(['good.jpg 1800x2400']);
  expect(getDraft().rejections).toEqual([
    { name: 'empty.jpg', problem: 'empty' },
    { name: 'notes.pdf', problem: 'unsupported' },
    { name: 'half.jpg', problem: 'damaged' },
  ]);
});

test('an eleventh page is refused and ten are kept', async () => {
  await choose(Object.fromEntries(Array.from({ length: 12 }, (_, index) => [`${index}.jpg`, PHOTO])));
  expect(getDraft()).toMatchObject({ pages: { length: 10 }, rejections: [{ problem: 'tooManyPages' }] });
});

test('pages can be moved and removed', async () => {
  await choose({ a: PHOTO, b: PHOTO, c: PHOTO });
  movePage(2, 0);
  removePage(1);
  expect(contents().map((content) => content[0])).toEqual(['c', 'b']);
});

test('small photos and long screenshots keep their size', () => {
  for (const size of [
    { width: 960, height: 1280 },
    { width: 1170, height: 8000 },
  ])
    expect(shrunkSize(size)).toEqual(size);
});
