import helmet from 'helmet';

export function securityHeaders({ publicUrl }) {
  const isHttps = Boolean(publicUrl?.startsWith('https:'));
  return helmet({
    strictTransportSecurity: isHttps,
    contentSecurityPolicy: {
      directives: {
        // A picked photo is a blob or data URL until it is uploaded.
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        upgradeInsecureRequests: isHttps ? [] : null,
      },
    },
  });
}
