import { type ReactElement, type ReactNode, useLayoutEffect, useRef, useState } from "react"
import { type StyleProp, View, type ViewStyle } from "react-native"
import type { Size } from "app/rules/photos/photos"

interface MeasuredProps {
  style?: StyleProp<ViewStyle>
  testID?: string
  children(size: Size): ReactNode
}

/** Draws its children once it knows its own size. A hidden screen keeps the last size. */
export function Measured({ children, ...view }: MeasuredProps): ReactElement {
  const box = useRef<View>(null)
  const [size, setSize] = useState<Size>()
  const take = ({ width, height }: Size) =>
    setSize((old) =>
      !width || (old?.width === width && old.height === height) ? old : { width, height },
    )

  // Measuring before the first paint saves a frame in which the page would jump.
  useLayoutEffect(() => {
    const rectangle = box.current?.getBoundingClientRect?.()
    if (rectangle) take(rectangle)
  }, [])

  return (
    <View ref={box} {...view} onLayout={(event) => take(event.nativeEvent.layout)}>
      {size && children(size)}
    </View>
  )
}
