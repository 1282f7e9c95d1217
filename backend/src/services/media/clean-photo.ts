import { Refusal } from '@tandem/domain/common/refusal'
import { PHOTO_SIDE } from '@tandem/domain/media/media'

const MOST_MEGAPIXELS = 50

/** Encodes a photo anew: upright, scaled down, and with none of its metadata. */
export async function cleanPhoto(file: Uint8Array) {
  // Loaded on first use, which keeps libvips out of every other `tandem` command.
  const { default: sharp } = await import('sharp')
  sharp.cache(false)
  // libvips would also read SVG, TIFF and more.
  sharp.block({ operation: ['VipsForeignLoad'] })
  sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'] })

  try {
    const image = sharp(file, { failOn: 'error', limitInputPixels: false })
    const { width, height } = await image.metadata()
    if (width * height > MOST_MEGAPIXELS * 1e6)
      throw new Refusal('too_large', { key: 'refusals.media.tooManyPixels', facts: { megapixels: MOST_MEGAPIXELS } })
    const { data, info } = await image
      .autoOrient()
      .resize(PHOTO_SIDE, PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 80 })
      .timeout({ seconds: 20 })
      .toBuffer({ resolveWithObject: true })
    return { bytes: data, kind: 'photo' as const, width: info.width, height: info.height }
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('invalid', 'refusals.media.notPhoto')
  }
}
