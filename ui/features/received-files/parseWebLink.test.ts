import { parseWebLink } from './parseWebLink';

test.each([
  ['https://example.com/a?b=c#d', 'https://example.com/a?b=c#d'],
  ['HTTP://example.com', 'HTTP://example.com'],
  ['  https://example.com/año\n', 'https://example.com/año'],
  ['see https://example.com', null],
  ['https://example.com https://example.org', null],
  ['https://example.com/\u202egnp.exe', null],
  ['https://', null],
  ['https:///path', null],
  ['example.com', null],
  ['javascript:alert(1)', null],
  ['file:///etc/hosts', null],
  ['intent://scan#Intent;scheme=https;end', null],
])('parses %j as %j', (content, expected) => {
  expect(parseWebLink(content)).toBe(expected);
});
