import { html } from './html';

describe('html', () => {
  it('escapes the characters that end text or an attribute value', () => {
    expect(html`<p>${`<&>"'`}</p>`.source).toBe('<p>&lt;&amp;&gt;&quot;&#39;</p>');
  });

  it('escapes the value of a nested template once', () => {
    expect(html`<p>${html`<b>${'B&B'}</b>`}</p>`.source).toBe('<p><b>B&amp;B</b></p>');
  });

  it('escapes each item of an array', () => {
    expect(html`<p>${['<', ['>']]}</p>`.source).toBe('<p>&lt;&gt;</p>');
  });

  it.each([
    [null, ''],
    [undefined, ''],
    [false, ''],
    [0, '0'],
  ])('inserts %j as %j', (value, expectedSource) => {
    expect(html`${value}`.source).toBe(expectedSource);
  });
});
