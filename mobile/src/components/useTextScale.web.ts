import { useState } from 'react'
import type { UseTextScale } from './useTextScale'

const USUAL_ROOT_SIZE = 16

export const useTextScale: UseTextScale = () =>
  useState(
    () => parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_ROOT_SIZE,
  )[0]
