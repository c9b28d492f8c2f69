import { X509Certificate } from 'node:crypto'

const PEM_CERTIFICATE = /-----BEGIN CERTIFICATE-----[^-]+-----END CERTIFICATE-----/g

/** One certificate in DER, as Apple publishes its root, or any number in PEM. */
export const parseCertificateFile = (bytes: Buffer): X509Certificate[] =>
  (bytes.toString().match(PEM_CERTIFICATE) ?? [bytes]).map((each) => new X509Certificate(each))
