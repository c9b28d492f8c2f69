export { freePort } from './freePort'
export { startOpenIdProvider, type Claims, type OpenIdProvider } from './openIdProvider'
export { startServer, type ServerProcess } from './serverProcess'
export { startSmtpServer, type ReceivedMail, type SmtpServer } from './smtpServer'
