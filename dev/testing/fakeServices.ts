import type {Files} from '../../src/services/files';
import type {KeyValueStorage} from '../../src/services/storage';
import type {Services} from '../../src/services/types';
import {createDeviceServices} from '../fakes/deviceServices';
import {FakeDevice} from '../fakes/FakeDevice';
import {API_BASE_URL} from './FakeApi';
import {FakeGradient, FakeMap, FakeVideo} from './fakeComponents';

function createMemoryStorage(): KeyValueStorage {
  const valuesByKey = new Map<string, string>();
  return {
    getItem: async key => valuesByKey.get(key) ?? null,
    setItem: async (key, value) => {
      valuesByKey.set(key, value);
    },
    removeItem: async key => {
      valuesByKey.delete(key);
    },
    getAllKeys: async () => [...valuesByKey.keys()],
  };
}

function createFakeFiles(): Files {
  const deletedUris = new Set<string>();
  return {
    async moveToAppStorage(file) {
      const uri = `file:///app-storage/${file.name}`;
      deletedUris.delete(uri);
      return {...file, uri};
    },
    exists: async file => !deletedUris.has(file.uri),
    async delete(file) {
      deletedUris.add(file.uri);
    },
    createUploadPart: async file =>
      new File([file.uri], file.name, {type: file.mimeType}),
  };
}

export function createFakeServices(
  device = new FakeDevice(),
  initialUrl: string | null = null,
): Services {
  const pickFile = async () => device.state.pickedFile;
  return {
    ...createDeviceServices(device, initialUrl),
    apiBaseUrl: API_BASE_URL,
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    files: createFakeFiles(),
    mediaPicker: {
      pickImage: pickFile,
      async pickVideo() {
        const file = await pickFile();
        return file && {durationSeconds: 10, ...file};
      },
    },
    documentPicker: {pickDocument: pickFile},
    Map: FakeMap,
    Video: FakeVideo,
    Gradient: FakeGradient,
  };
}
