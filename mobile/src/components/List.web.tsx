import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import { useIsFocused } from 'expo-router'
import {
  Activity,
  useEffect,
  useImperativeHandle,
  useRef,
  type ComponentProps,
  type ReactElement,
  type Ref,
} from 'react'

/** FlashList measures its cells after each render, so they need no View to watch their size. */
function Cell({ ref, style, children }: ComponentProps<'div'>): ReactElement {
  return (
    <div ref={ref} style={style} className="box">
      {children}
    </div>
  )
}

/** On a hidden screen every row measures zero, and FlashList would draw them all. So it sleeps. */
export function List<T>(all: FlashListProps<T> & { ref?: Ref<FlashListRef<T>> }): ReactElement {
  const { ref, ...props } = all
  const list = useRef<FlashListRef<T>>(null)
  const isFocused = useIsFocused()
  useImperativeHandle(ref, () => list.current as FlashListRef<T>)
  useEffect(() => {
    // A scroll that ends on a hidden screen reports offset zero, so the true one is read again.
    if (isFocused) list.current?.getScrollableNode()?.dispatchEvent(new Event('scroll'))
  }, [isFocused])

  return (
    <Activity mode={isFocused ? 'visible' : 'hidden'}>
      <FlashList ref={list} CellRendererComponent={Cell} {...props} />
    </Activity>
  )
}
