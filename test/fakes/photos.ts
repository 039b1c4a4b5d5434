import type { PhotoPickResult, PhotoService, PickedPhoto } from '../../app/services/types';

interface FakeImage {
  width: number;
  height: number;
  format?: string;
  quality?: number;
}

export class FakePhotos implements PhotoService {
  documentDirectory = 'file:///container-1/photos/';
  files = new Map<string, FakeImage>();
  /** `null` is a file that is not an image. */
  cacheFiles = new Map<string, FakeImage | null>();
  pickResult: PhotoPickResult | Promise<PhotoPickResult> | null = null;
  pendingPhoto: PickedPhoto | null = null;
  isDiskFull = false;
  private cacheFileCount = 0;

  addCacheFile(image: FakeImage | null, mimeType = 'image/jpeg') {
    const uri = `file:///cache/${this.cacheFileCount++}`;
    this.cacheFiles.set(uri, image);
    return { uri, mimeType };
  }

  /** Without a `pickResult`, the parent picks a landscape JPEG. */
  async pickPhoto() {
    return (
      this.pickResult ?? {
        status: 'picked',
        photo: this.addCacheFile({ width: 4032, height: 3024 }),
      }
    );
  }

  async getPendingPhoto() {
    return this.pendingPhoto;
  }

  async decodePhoto(uri) {
    const image = this.cacheFiles.get(uri);
    if (!image) throw new Error(`"${uri}" is not an image.`);
    const { width, height } = image;
    return {
      width,
      height,
      release: () => undefined,
      encode: async ({ resize, format, quality }) => {
        const scale = resize ? resize.width / width || resize.height / height : 1;
        const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
        return this.addCacheFile({ ...size, format, quality }).uri;
      },
    };
  }

  async storePhoto(cacheUri, fileName) {
    if (this.isDiskFull) throw new Error('Simulated full disk.');
    this.files.set(fileName, this.cacheFiles.get(cacheUri));
  }

  async deletePhoto(fileName) {
    this.files.delete(fileName);
  }

  async deleteCacheFile(uri) {
    this.cacheFiles.delete(uri);
  }

  getPhotoUri(fileName) {
    return `${this.documentDirectory}${fileName}`;
  }
}
