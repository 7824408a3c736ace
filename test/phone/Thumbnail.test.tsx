import './native/fileFakes';

import { act, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

import { Thumbnail } from '../../mobile/services/Thumbnail';
import { resetPhoneDisk } from './native/phoneDisk';
import { saveReceivedFile } from './receivedFile';

const getImageProps = () => screen.UNSAFE_getByType(Image).props;

async function renderThumbnail(file) {
  const onError = jest.fn();
  render(<Thumbnail file={file} size={48} onError={onError} />);
  await act(async () => {});
  return onError;
}

beforeEach(resetPhoneDisk);

it('reports an image that cannot be decoded', async () => {
  const onError = await renderThumbnail(await saveReceivedFile('photo.jpg'));

  getImageProps().onError({ error: 'Invalid data' });

  expect(onError).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  it.each(['photo.jpg', 'video.mp4'])('loads %s from its content URI', async (name) => {
    const file = await saveReceivedFile(name);

    await renderThumbnail(file);

    expect(getImageProps().source).toEqual({ uri: file.localUri });
  });
} else {
  it('loads an image from its current file URL', async () => {
    await renderThumbnail(await saveReceivedFile('photo #1.jpg'));

    expect(getImageProps().source.uri).toMatch(/^file:.+\/Documents\/photo%20%231\.jpg$/);
  });

  it('reports a video without loading it', async () => {
    const onError = await renderThumbnail(await saveReceivedFile('video.mp4'));

    expect(onError).toHaveBeenCalledTimes(1);
    expect(getImageProps().source).toBeNull();
  });

  it('reports an image whose directory cannot be resolved', async () => {
    const localUri = 'sidehop-root://unknown/photo.jpg';

    const onError = await renderThumbnail({ id: '1', category: 'image', localUri });

    expect(onError).toHaveBeenCalledTimes(1);
  });
}
