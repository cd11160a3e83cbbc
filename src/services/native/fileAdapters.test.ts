import * as fileSystem from '@dr.pogodin/react-native-fs';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {Video} from 'react-native-compressor';
import {launchImageLibrary} from 'react-native-image-picker';

import {documentPicker} from './documentPicker';
import {files} from './files';
import {mediaPicker} from './mediaPicker';
import {videoCompressor} from './videoCompressor';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/container/Documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  stat: jest.fn(async () => ({size: 2048})),
  unlink: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  types: {audio: 'audio/*'},
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-compressor', () => ({
  Video: {compress: jest.fn(), cancelCompression: jest.fn()},
}));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

const video = {
  uri: 'file:///tmp/My%20Set.mov',
  name: 'My Set.mov',
  mimeType: 'video/quicktime',
  sizeBytes: 2048,
};

afterEach(() => {
  jest.clearAllMocks();
});

describe('files', () => {
  test('moves a file from its decoded path to the returned URI', async () => {
    const stored = await files.moveToAppStorage(video);

    expect(fileSystem.moveFile).toHaveBeenCalledWith(
      '/tmp/My Set.mov',
      stored.uri.replace('file://', ''),
    );
  });

  test('gives two files of one name different URIs', async () => {
    const first = await files.moveToAppStorage(video);
    const second = await files.moveToAppStorage(video);

    expect(first.uri).not.toBe(second.uri);
  });

  test('uploads a stored file after the container was relocated', async () => {
    const uri = 'file:///previous/Documents/pending-uploads/1.mov';

    expect(await files.createUploadPart({...video, uri})).toEqual({
      uri: 'file:///container/Documents/pending-uploads/1.mov',
      name: 'My Set.mov',
      type: 'video/quicktime',
    });
  });

  test.each([
    [true, [['/tmp/My Set.mov']]],
    [false, []],
  ])('unlinks only an existing file (exists: %s)', async (exists, expected) => {
    jest.mocked(fileSystem.exists).mockResolvedValue(exists);

    await files.delete(video);

    expect(jest.mocked(fileSystem.unlink).mock.calls).toEqual(expected);
  });
});

describe('mediaPicker', () => {
  test('returns a video with its duration and size', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({
      assets: [
        {
          uri: video.uri,
          fileName: video.name,
          type: video.mimeType,
          duration: 45.2,
        },
      ],
    });

    expect(await mediaPicker.pickVideo()).toEqual({
      ...video,
      durationSeconds: 45.2,
    });
  });

  test('returns null on cancellation', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({didCancel: true});

    expect(await mediaPicker.pickImage()).toBeNull();
  });

  test("rejects with the library's error message", async () => {
    jest
      .mocked(launchImageLibrary)
      .mockResolvedValue({errorCode: 'others', errorMessage: 'Unsupported'});

    await expect(mediaPicker.pickImage()).rejects.toThrow('Unsupported');
  });
});

describe('documentPicker', () => {
  beforeEach(() => {
    jest
      .mocked(pick)
      .mockResolvedValue([
        {uri: 'content://provider/7', name: 'a.mp3', type: 'audio/mpeg'},
      ]);
  });

  test('returns a local copy of the document', async () => {
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([{status: 'success', localUri: 'file:///c/a.mp3'}]);

    expect(await documentPicker.pickDocument('audio')).toEqual({
      uri: 'file:///c/a.mp3',
      name: 'a.mp3',
      mimeType: 'audio/mpeg',
      sizeBytes: 2048,
    });
  });

  test('rejects when the copy fails', async () => {
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([{status: 'error', copyError: 'Disk full'}]);

    await expect(documentPicker.pickDocument('audio')).rejects.toThrow(
      'Disk full',
    );
  });

  test('returns null on cancellation', async () => {
    jest.mocked(pick).mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await documentPicker.pickDocument('calendar')).toBeNull();
  });
});

describe('videoCompressor', () => {
  function startCompression(outputUri) {
    jest.mocked(Video.compress).mockImplementation(async (_uri, options) => {
      options.getCancellationId('job-1');
      return outputUri;
    });
    const controller = new AbortController();
    const result = videoCompressor.compress(video, {
      maxDimension: 1280,
      onProgress: jest.fn(),
      signal: controller.signal,
    });
    return {controller, result};
  }

  test('returns the compressed file', async () => {
    const {result} = startCompression('file:///tmp/out.mp4');

    expect(await result).toMatchObject({
      uri: 'file:///tmp/out.mp4',
      mimeType: 'video/mp4',
    });
  });

  test('returns the input when the library leaves it unchanged', async () => {
    const {result} = startCompression(video.uri);

    expect(await result).toBe(video);
  });

  test('cancels the export and rejects on abort', async () => {
    const {controller, result} = startCompression('file:///tmp/out.mp4');

    controller.abort();

    await expect(result).rejects.toThrow('aborted');
    expect(Video.cancelCompression).toHaveBeenCalledWith('job-1');
  });
});
