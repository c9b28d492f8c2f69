import { extname, relative } from 'node:path'
import { Router, type Request, type RequestHandler } from 'express'
import expressStaticGzip from 'express-static-gzip'

const HASHED_PATH = /^\/?(_expo[/\\]static|assets)[/\\]/

const isNavigation = (request: Request): boolean =>
  !HASHED_PATH.test(request.path) &&
  (!extname(request.path) || Boolean(request.get('Accept')?.includes('text/html')))

export function webApp(webDir: string): Router {
  const serveFile = expressStaticGzip(webDir, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      redirect: false,
      setHeaders: (response, path) =>
        response.setHeader(
          'Cache-Control',
          HASHED_PATH.test(relative(webDir, path))
            ? 'public, max-age=31536000, immutable'
            : 'no-cache',
        ),
    },
  })

  const serveIndexPage: RequestHandler = (request, response, next) => {
    if (!isNavigation(request)) return next()
    request.url = '/index.html'
    serveFile(request, response, next)
  }

  return Router().get('/{*path}', serveFile, serveIndexPage)
}
