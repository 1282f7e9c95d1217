import { fitInside } from '@tandem/domain/media/media'
import { File, Paths } from 'expo-file-system'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { takeTemporaryFile } from '@/storage/mediaFiles'

/** Makes an upright, smaller JPEG of what the picker gave, which on an iPhone may be HEIC. It has no metadata. */
export async function shrinkPhoto(uri: string): Promise<{ bytes: Uint8Array; width: number; height: number }> {
  const editing = ImageManipulator.manipulate(uri)
  const held: { release(): void }[] = [editing]
  try {
    const upright = await editing.renderAsync()
    const small = await editing.resize(fitInside(upright)).renderAsync()
    held.push(upright, small)
    const { width, height, ...saved } = await small.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })
    return { bytes: await takeTemporaryFile(saved.uri), width, height }
  } finally {
    held.forEach((each) => each.release())
    // The picker's copy still holds the place.
    if (uri.startsWith(Paths.cache.uri)) new File(uri).delete()
  }
}
