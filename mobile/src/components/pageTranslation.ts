import type { ReactNode, Ref } from 'react'

// Only a browser translates a page: see the web twin.

export const noTranslateRef = <Target>(ref?: Ref<Target>): Ref<Target> | undefined => ref

export const safeToTranslate = (children: ReactNode): ReactNode => children
