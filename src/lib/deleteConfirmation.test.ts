import { isConfirmationWord } from './deleteConfirmation';

describe('isConfirmationWord', () => {
  it.each(['DELETE', ' DELETE ', '\u3000DELETE\u00A0', 'ＤＥＬＥＴＥ', 'DELＥＴＥ'])(
    'accepts %j',
    (input) => {
      expect(isConfirmationWord(input)).toBe(true);
    },
  );

  it.each([
    '',
    'delete',
    'Delete',
    'ｄｅｌｅｔｅ',
    'DELET',
    'DELETED',
    'DEL ETE',
    'DÉLETE',
    '删除',
  ])('rejects %j', (input) => {
    expect(isConfirmationWord(input)).toBe(false);
  });
});
