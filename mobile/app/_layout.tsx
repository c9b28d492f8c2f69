import '../global.css'

export { RootLayout as default } from '@/navigation/RootLayout'
