import { createPhotoName } from '../../src/native/photoName';
import { describeFile } from './documentPicker';
import { assertPermission, promptForPermission } from './permissions';

/** Draws a typed page on a desk. */
const drawPhoto = () => {
  const canvas = new OffscreenCanvas(900, 1200);
  const context = canvas.getContext('2d');
  context.fillStyle = 'sienna';
  context.fillRect(0, 0, 900, 1200);
  context.rotate(0.02);
  context.fillStyle = 'ivory';
  context.fillRect(90, 60, 740, 1060);
  context.fillStyle = 'dimgray';
  context.font = 'bold 48px serif';
  context.textAlign = 'center';
  context.fillText('VAKALATNAMA', 460, 190);
  for (let top = 280; top < 1020; top += 48) context.fillRect(160, top, 600, 6);
  return canvas.convertToBlob({ type: 'image/jpeg' });
};

export const camera = {
  takePhoto: async () => {
    await promptForPermission('camera');
    assertPermission('camera');
    const photo = await drawPhoto();
    return describeFile(new File([photo], createPhotoName(), { type: photo.type }));
  },
};
