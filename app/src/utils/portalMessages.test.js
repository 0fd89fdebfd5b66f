import { parsePortalMessage } from './portalMessages';

it.each([
  { type: 'load', hasForm: false },
  { type: 'result', pageHtml: '<table></table>', businessDates: ['26-11-2024'] },
  { type: 'business', pageHtml: '<table></table>' },
  { type: 'order', base64: 'JVBERi0=' },
  { type: 'failure', code: 'order_not_uploaded' },
])('accepts a $type message', (message) => {
  expect(parsePortalMessage(JSON.stringify(message))).toEqual(message);
});

it.each([
  'not JSON',
  'null',
  '[]',
  '{"type": "constructor"}',
  '{"type": "load", "hasForm": "true"}',
  '{"type": "result", "pageHtml": {}, "businessDates": []}',
  '{"type": "result", "pageHtml": "<p>"}',
  '{"type": "order", "base64": "<script>"}',
  '{"type": "order"}',
  '{"type": "failure", "code": "Call this number"}',
])('rejects %s', (text) => {
  expect(parsePortalMessage(text)).toBeNull();
});

it('rejects an order larger than 25 MB', () => {
  expect(parsePortalMessage(JSON.stringify({ type: 'order', base64: 'A'.repeat(35_000_000) }))).toBeNull();
});
