import Constants from 'expo-constants'
import type { ReactElement } from 'react'
import { Image } from 'react-native'
import logo from '@/../assets/logo.png'
import { Label } from '@/components/Label'
import { Box } from '@/components/primitives'
import { WRITINGS } from '@/i18n'

export function Brand(): ReactElement {
  return (
    <Box className="flex-row items-center gap-3">
      <Image aria-hidden source={logo} style={{ width: 40, height: 40 }} />
      <Label kind="heading" writing={WRITINGS.en}>
        {Constants.expoConfig?.name}
      </Label>
    </Box>
  )
}
