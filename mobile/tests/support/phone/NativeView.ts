import { Component, createElement, type ReactNode } from 'react'
import type { LayoutRectangle } from 'react-native'

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- a native view takes any props
export type NativeProps = Record<string, any>

const payload = jest.requireActual(
  'react-native/Libraries/ReactNative/ReactFabricPublicInstance/ReactNativeAttributePayload',
)
const ATTRIBUTES = {
  style: jest.requireActual('react-native/Libraries/Components/View/ReactNativeStyleAttributes')
    .default,
}

export const WINDOW = { width: 390, height: 844 }

const mounted = new Set<NativeView>()
const frames = new Map<string, LayoutRectangle>()

/** There is no layout engine here: a view fills the window unless a test gives it a frame. */
export function setFrame(testID: string, frame: Partial<LayoutRectangle>) {
  frames.set(testID, { x: 0, y: 0, ...WINDOW, ...frame })
  for (const view of mounted) if (view.props.testID === testID) view.reportLayout()
}

export const forgetFrames = () => frames.clear()

/** Runs styles through React Native's own development checks, and reports its layout. */
export class NativeView extends Component<NativeProps> {
  hostName = 'View'

  get frame() {
    return frames.get(this.props.testID) ?? { x: 0, y: 0, ...WINDOW }
  }

  reportLayout() {
    if (mounted.has(this)) this.props.onLayout?.({ nativeEvent: { layout: this.frame } })
  }

  componentDidMount() {
    payload.create(this.props, ATTRIBUTES)
    mounted.add(this)
    if (this.props.onLayout) setTimeout(() => this.reportLayout())
  }

  componentDidUpdate(earlier: NativeProps) {
    payload.diff(earlier, this.props, ATTRIBUTES)
  }

  componentWillUnmount() {
    mounted.delete(this)
  }

  measure(report: (...numbers: number[]) => void) {
    const { x, y, width, height } = this.frame
    report(0, 0, width, height, x, y)
  }

  measureInWindow() {}
  measureLayout() {}
  setNativeProps() {}
  focus() {}
  blur() {}

  render(): ReactNode {
    return createElement(this.hostName, this.props)
  }
}

export const nativeViewNamed = (name: string) =>
  class extends NativeView {
    hostName = name
  }
