import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';

import type { DecodedPhoto, PhotoEncodeOptions, PhotoFormat } from '../types';

const SAVE_FORMATS: Record<PhotoFormat, SaveFormat> = {
  jpeg: SaveFormat.JPEG,
  png: SaveFormat.PNG,
};

// Contexts and images hold native bitmaps of up to hundreds of megabytes, so each is released
// explicitly instead of at garbage collection.
async function renderAndRelease(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function encodeImage(source: ImageRef, options: PhotoEncodeOptions): Promise<string> {
  const context = ImageManipulator.manipulate(source);
  if (options.resize) {
    context.resize(options.resize);
  }
  const image = await renderAndRelease(context);
  try {
    const format = SAVE_FORMATS[options.format];
    const { uri } = await image.saveAsync({ format, compress: options.quality });
    return uri;
  } finally {
    image.release();
  }
}

export async function decodePhoto(uri: string): Promise<DecodedPhoto> {
  const image = await renderAndRelease(ImageManipulator.manipulate(uri));
  return {
    width: image.width,
    height: image.height,
    encode: (options) => encodeImage(image, options),
    release: () => image.release(),
  };
}
