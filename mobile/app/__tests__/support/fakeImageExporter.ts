import type { ImageExporter } from 'app/adapters/imageExporter';

export function createFakeImageExporter(): jest.Mocked<ImageExporter> {
  return {
    saveToPhotos: jest.fn().mockResolvedValue('saved'),
    shareImage: jest.fn().mockResolvedValue(undefined),
  };
}
