import { findCaptures, readText } from '../../test/native/projectFiles';

it.each(["default-src 'none'", "script-src 'self'"])(
  'has the Content Security Policy directive %s',
  (directive) => {
    const html = readText('desktop/popover/index.html');

    const [policy] = findCaptures(html, /"Content-Security-Policy"\s+content="(.+?)"/g);

    expect(policy.split('; ')).toContain(directive);
  },
);
