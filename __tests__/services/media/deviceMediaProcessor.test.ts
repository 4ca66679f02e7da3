import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { deviceMediaProcessor } from '../../../src/services/device/media/deviceMediaProcessor';
import { prepareMedia } from '../../../src/services/media/prepareMedia';
import { addGifExtension, createAnimation } from '../../builders/animation';

jest.mock('expo-image', () => ({ Image: { generateThumbhashAsync: jest.fn(async () => 'hash') } }));
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.useFakeTimers();

const HEIC_FILE = { uri: new File(Paths.cache, 'a.heic').uri, mime: 'image/heic' };
const ENCODED_URI = new File(Paths.cache, 'encoded').uri;
const VIDEO_FILE = { uri: 'file:///cache/a.mov', mime: 'video/quicktime' };

function mockDecodedImage(width: number, height: number) {
  let size = { width, height };
  const release = jest.fn();
  const setSize = (nextSize: typeof size) => (size = nextSize);
  const context = {
    release,
    crop: jest.fn(setSize),
    resize: jest.fn(setSize),
    renderAsync: jest.fn(async () => ({
      ...size,
      release,
      saveAsync: async () => ({ ...size, uri: ENCODED_URI }),
    })),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return context;
}

function mockPlayer(status: 'readyToPlay' | 'error') {
  const frame = { release: jest.fn() };
  const addListener = jest.fn();
  const player = {
    addListener,
    replaceAsync: async () => addListener.mock.lastCall[1]({ status }),
    generateThumbnailsAsync: async () => [frame],
    release: jest.fn(),
  };
  jest.mocked(createVideoPlayer).mockReturnValue(player as never);
  return { player, frame };
}

it('hashes a small square of a panorama, whose aspect ratio would crash iOS', async () => {
  const { resize } = mockDecodedImage(30_000, 100);
  expect(await deviceMediaProcessor.createThumbhash(HEIC_FILE)).toBe('hash');
  expect(resize).toHaveBeenLastCalledWith({ width: 32, height: 32 });
  expect(Image.generateThumbhashAsync).toHaveBeenLastCalledWith(ENCODED_URI);
});

it('rejects if the native hash never settles, so that the upload continues', async () => {
  mockDecodedImage(100, 100);
  jest.mocked(Image.generateThumbhashAsync).mockReturnValueOnce(new Promise(() => undefined));
  await Promise.all([
    expect(deviceMediaProcessor.createThumbhash(HEIC_FILE)).rejects.toThrow('timed out'),
    jest.advanceTimersByTimeAsync(5000),
  ]);
});

describe('encodePhoto', () => {
  beforeEach(() => new File(HEIC_FILE.uri).write('photo'));

  it('reports a photo that the system has purged', async () => {
    new File(HEIC_FILE.uri).delete();
    await expect(deviceMediaProcessor.encodePhoto(HEIC_FILE, { maxEdgePx: 640 })).rejects.toThrow(
      'file_unreadable',
    );
  });

  it.each([
    [3024, 4032, 1536, 2048],
    [640, 480, 640, 480],
    [30_000, 2, 2048, 1],
  ])(
    'encodes a HEIC of %i × %i as a JPEG of %i × %i',
    async (sourceWidth, sourceHeight, width, height) => {
      const { release } = mockDecodedImage(sourceWidth, sourceHeight);
      const image = await deviceMediaProcessor.encodePhoto(HEIC_FILE, { maxEdgePx: 2048 });
      expect(image).toEqual({ uri: ENCODED_URI, mime: 'image/jpeg', width, height });
      expect(release).toHaveBeenCalledTimes(3);
    },
  );

  it.each(['image/png', 'image/avif'])('crops an %s and keeps its transparency', async (mime) => {
    const { crop } = mockDecodedImage(1601, 1000);
    const image = await deviceMediaProcessor.encodePhoto(
      { ...HEIC_FILE, mime },
      { maxEdgePx: 640, isSquare: true },
    );
    expect(crop).toHaveBeenCalledWith({ originX: 300, originY: 0, width: 1000, height: 1000 });
    expect(image).toMatchObject({ mime: 'image/webp', width: 640, height: 640 });
  });

  it('rejects an undecodable file and then encodes the next one', async () => {
    mockDecodedImage(10, 10).renderAsync.mockRejectedValueOnce(new Error('corrupt'));
    const encodePhoto = () => deviceMediaProcessor.encodePhoto(HEIC_FILE, { maxEdgePx: 640 });
    await expect(encodePhoto()).rejects.toThrow('unsupported_photo');
    await expect(encodePhoto()).resolves.toMatchObject({ width: 10 });
  });
});

it('removes the location of a video on disk', async () => {
  const original = readFileSync('dev/media/samples/lake.mp4');
  const file = new File(Paths.cache, 'video.mp4');
  file.write(new Uint8Array(original));
  const { uri } = await deviceMediaProcessor.removeVideoMetadata({
    uri: file.uri,
    mime: 'video/mp4',
  });
  const result = Buffer.from(await new File(uri).bytes());
  expect([original.includes('+12.3456'), result.includes('+12.3456')]).toEqual([true, false]);
  expect(result).toHaveLength(original.length);
});

it('cleans a PNG on disk without decoding it, and returns null for another format', async () => {
  const original = readFileSync('assets/images/notification-icon.png');
  const file = new File(Paths.cache, 'map.png');
  const image = { uri: file.uri, mime: 'image/png' };
  file.write(new Uint8Array(Buffer.concat([original, Buffer.from('+12.3456')])));
  expect(await deviceMediaProcessor.removeImageMetadata(image)).toEqual(image);
  expect(Buffer.from(await file.bytes()).subarray(original.length)).toEqual(Buffer.alloc(8));

  file.write('GIF89a, although it is named map.png');
  expect(await deviceMediaProcessor.removeImageMetadata(image)).toBeNull();
});

describe('a photo', () => {
  beforeAll(() => new File(ENCODED_URI).write('pixels'));

  function preparePhoto(format: string, bytes: Buffer, kind: 'photo' | 'avatar' = 'photo') {
    const file = new File(Paths.cache, `photo.${format}`);
    file.write(new Uint8Array(bytes));
    return prepareMedia(deviceMediaProcessor, {
      kind,
      file: { uri: file.uri, fileName: file.name, mime: `image/${format}` },
    });
  }

  it.each([
    [1080, 9000, 709, 5912],
    [1170, 2532, 1170, 2532],
    [8064, 6048, 2365, 1774],
    [30_000, 100, 8192, 27],
  ])('of %i × %i px is stored at %i × %i px', async (sourceWidth, sourceHeight, width, height) => {
    mockDecodedImage(sourceWidth, sourceHeight);
    const { content } = await preparePhoto('png', Buffer.from('pixels'));
    expect(content).toMatchObject({ width, height });
  });

  it.each(['gif', 'webp'] as const)('keeps the frames of an animated %s', async (format) => {
    mockDecodedImage(40, 30);
    const { content, thumbnail } = await preparePhoto(format, await createAnimation(format));
    expect(content).toMatchObject({ mime: `image/${format}`, width: 40, height: 30 });
    expect(thumbnail).toBeUndefined();
    const bytes = Buffer.from(await new File(content.uri).bytes());
    expect(await sharp(bytes).metadata()).toMatchObject({ format, pages: 2, loop: 0 });
  });

  it('is stored without the location of an animated GIF', async () => {
    mockDecodedImage(40, 30);
    const original = addGifExtension(await createAnimation('gif'), 0xfe, 'Lakeside');
    const { content } = await preparePhoto('gif', original);
    expect(Buffer.from(await new File(content.uri).bytes()).includes('Lakeside')).toBe(false);
  });

  it('gets a still thumbnail if its animation is too large for a list', async () => {
    mockDecodedImage(40, 30);
    const original = Buffer.concat([await createAnimation('gif'), Buffer.alloc(5_000_000)]);
    expect(await preparePhoto('gif', original)).toMatchObject({
      content: { mime: 'image/gif' },
      thumbnail: { uri: ENCODED_URI },
    });
  });

  it('is a still image as an avatar', async () => {
    mockDecodedImage(40, 30);
    const { content } = await preparePhoto('gif', await createAnimation('gif'), 'avatar');
    expect(content).toMatchObject({ uri: ENCODED_URI, mime: 'image/webp' });
  });
});

describe('a photo attached as a file', () => {
  function createPhoto(format: 'jpeg' | 'avif'): Promise<Buffer> {
    return sharp('assets/images/notification-icon.png')
      .withExif({ IFD3: { GPSMapDatum: 'Lakeside' } })
      .toFormat(format)
      .toBuffer();
  }

  function prepareFile(format: string, bytes: Buffer) {
    const file = new File(Paths.cache, `photo.${format}`);
    file.write(new Uint8Array(bytes));
    return prepareMedia(deviceMediaProcessor, {
      kind: 'file',
      file: { uri: file.uri, fileName: file.name, mime: `image/${format}` },
    });
  }

  it.each(['jpeg', 'avif'] as const)('stays a %s and is never decoded', async (format) => {
    const { renderAsync } = mockDecodedImage(8064, 6048);
    const original = await createPhoto(format);
    const { content } = await prepareFile(format, original);
    expect(renderAsync).not.toHaveBeenCalled();
    expect(content.mime).toBe(`image/${format}`);
    const result = Buffer.from(await new File(content.uri).bytes());
    expect([original.includes('Lakeside'), result.includes('Lakeside')]).toEqual([true, false]);
  });

  it('is re-encoded as a JPEG without an end marker', async () => {
    mockDecodedImage(8064, 6048);
    const { content } = await prepareFile('jpeg', (await createPhoto('jpeg')).subarray(0, -2));
    expect(content).toEqual({
      uri: ENCODED_URI,
      mime: 'image/jpeg',
      width: 8064,
      height: 6048,
    });
  });

  it('becomes a JPEG again if its stored attachment was converted to one', async () => {
    mockDecodedImage(8064, 6048);
    const { content } = await prepareFile('jpeg', await createPhoto('avif'));
    expect(content).toMatchObject({ uri: ENCODED_URI, mime: 'image/jpeg' });
  });

  it.each(['jpeg', 'avif'] as const)('is rejected as an undecodable %s', async (format) => {
    mockDecodedImage(8064, 6048).renderAsync.mockRejectedValue(new Error('truncated'));
    const bytes = (await createPhoto(format)).subarray(0, -10);
    await expect(prepareFile(format, bytes)).rejects.toThrow('location_not_removed');
  });
});

describe('extractVideoFrame', () => {
  it('encodes the first frame and releases the decoder', async () => {
    const { player, frame } = mockPlayer('readyToPlay');
    mockDecodedImage(720, 1280);
    expect(
      await deviceMediaProcessor.extractVideoFrame(VIDEO_FILE, { maxEdgePx: 800 }),
    ).toMatchObject({ width: 450, height: 800 });
    expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(frame);
    expect(player.release).toHaveBeenCalled();
  });

  it('releases the decoder after a failure', async () => {
    const { player } = mockPlayer('error');
    await expect(
      deviceMediaProcessor.extractVideoFrame(VIDEO_FILE, { maxEdgePx: 800 }),
    ).rejects.toThrow('unsupported_video');
    expect(player.release).toHaveBeenCalled();
  });
});
