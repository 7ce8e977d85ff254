import { parseCodeInput } from './parseCodeInput';

it.each([
  '042917',
  ' 042 917\n',
  '042-917',
  '０４２９１７',
  'Your code is 042917. It works for 10 minutes.',
  '10 分以内に 042917 を入力',
])('reads 042917 from pasted %j', (text) => {
  expect(parseCodeInput(text, '')).toBe('042917');
});

it('replaces typed digits with a pasted code', () => {
  expect(parseCodeInput('04042917', '04')).toBe('042917');
});

it('appends a typed digit', () => {
  expect(parseCodeInput('042', '04')).toBe('042');
});

it('removes a deleted digit', () => {
  expect(parseCodeInput('0', '04')).toBe('0');
});

it('ignores a seventh digit', () => {
  expect(parseCodeInput('0429175', '042917')).toBe('042917');
});
