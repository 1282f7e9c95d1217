import { logoPaths } from '@tandem/theme/logo'
import Svg, { Path } from 'react-native-svg'

export function Logo({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      {logoPaths.map((path) => (
        <Path key={path.d} {...path} />
      ))}
    </Svg>
  )
}
