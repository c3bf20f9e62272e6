import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { startTestServer } from '../../../test/support/test-server';

test.each(['/', '/terminal', '/desk'])(
  '%s is self-contained, at most 200 kB gzipped, and readable without gzip',
  async (path) => {
    const { sendRequest, getSession } = await startTestServer();
    const token = getSession().tokens.desk;
    const { headers, text } = await sendRequest(path, {
      token,
      headers: { 'Accept-Encoding': 'gzip, deflate' },
    });
    expect(headers.get('Content-Encoding')).toBe('gzip');
    expect(Number(headers.get('Content-Length'))).toBeLessThanOrEqual(200_000);

    const policy = headers.get('Content-Security-Policy');
    expect(policy).toContain("default-src 'none'");
    expect(policy).not.toMatch(/unsafe-|https?:/);
    for (const tagName of ['script', 'style']) {
      const [, content] = new RegExp(`<${tagName}>(.*?)</${tagName}>`, 's').exec(text);
      expect(policy).toContain(
        `${tagName}-src 'sha256-${createHash('sha256').update(content).digest('base64')}';`,
      );
    }

    for (const acceptEncoding of ['identity', 'gzip;q=0, identity']) {
      const plainResponse = await sendRequest(path, {
        token,
        headers: { 'Accept-Encoding': acceptEncoding },
      });
      expect(plainResponse.headers.get('Content-Encoding')).toBeNull();
      expect(plainResponse.text).toBe(text);
    }
  },
);

test('a browser that opens an outdated link gets an instruction instead of JSON', async () => {
  const { sendRequest } = await startTestServer();
  expect(await sendRequest('/terminal?t=outdated', { headers: { Accept: 'text/html,*/*' } })).toMatchObject({
    status: 401,
    text: expect.stringMatching(/^This link is no longer valid/),
  });
});
