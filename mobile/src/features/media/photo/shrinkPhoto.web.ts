import { fitInside } from '@tandem/domain/media/media'
import type * as native from './shrinkPhoto'

/** On a canvas: in a browser, expo-image-manipulator resizes in JavaScript and turns transparency black. */
export const shrinkPhoto: typeof native.shrinkPhoto = async (uri) => {
  const image = Object.assign(new Image(), { src: uri })
  try {
    await image.decode()
    const { width, height } = fitInside({ width: image.naturalWidth, height: image.naturalHeight })
    const canvas = Object.assign(document.createElement('canvas'), { width, height })
    const drawing = Object.assign(canvas.getContext('2d')!, { fillStyle: 'white', imageSmoothingQuality: 'high' })
    drawing.fillRect(0, 0, width, height)
    drawing.drawImage(image, 0, 0, width, height)
    const jpeg = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/jpeg', 0.85))
    return { bytes: new Uint8Array(await jpeg!.arrayBuffer()), width, height }
  } finally {
    URL.revokeObjectURL(uri)
  }
}
