import { FlashList, type FlashListProps } from '@shopify/flash-list'
import { useIsFocused } from 'expo-router'
import { Activity, type ComponentProps, type ReactElement } from 'react'

/** FlashList measures its cells after each render, so they need no View to watch their size. */
function Cell({ ref, style, children }: ComponentProps<'div'>): ReactElement {
  return (
    <div ref={ref} style={style} className="box">
      {children}
    </div>
  )
}

/** On a hidden screen every row measures zero, and FlashList would draw them all. So it sleeps. */
export function List<T>(props: FlashListProps<T>): ReactElement {
  return (
    <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>
      <FlashList CellRendererComponent={Cell} {...props} />
    </Activity>
  )
}
