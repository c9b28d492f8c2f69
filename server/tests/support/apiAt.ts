import type { Api } from '@vocab/api'
import { createApiClient } from '@vocab/api/client'

export const apiAt = ({ url }: { url: string }, token: string | null = null): Api =>
  createApiClient({ baseUrl: url, getToken: async () => token })
