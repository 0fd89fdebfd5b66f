import { html } from './html';

it('escapes text', () => {
  expect(html`<b>${'<img src=x onerror=alert(1)> & Sons'}</b>`.source).toBe('<b>&lt;img src=x onerror=alert(1)&gt; &amp; Sons</b>');
});

it('escapes both quotes in an attribute', () => {
  expect(html`<b title="${`" onclick='x'`}"></b>`.source).toBe('<b title="&quot; onclick=&#39;x&#39;"></b>');
});

it('keeps a nested template and escapes the text beside it', () => {
  expect(html`<b>${[html`<i>${'&'}</i>`, '<i>']}</b>`.source).toBe('<b><i>&amp;</i>&lt;i&gt;</b>');
});

it('does not take an object with a source for markup', () => {
  expect(html`${{ source: '<script>' }}`.source).toBe('[object Object]');
});

it('omits absent values but not zero', () => {
  expect(html`${[null, undefined, false, 0]}`.source).toBe('0');
});
