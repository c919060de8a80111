import type { RequestHandler } from 'express';
import helmet from 'helmet';

export const securityHeaders: RequestHandler[] = [
  helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'none'"],
        baseUri: ["'none'"],
        // Browsers also apply this to the redirects that follow a POST.
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
      },
    },
  }),
  (_request, response, next) => {
    // Both phone platforms write any other response to their disk cache.
    response.setHeader('Cache-Control', 'no-store');
    next();
  },
];
