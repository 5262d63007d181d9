import { mergeEdits } from '../merge-edits';

const read = { name: 'Wen', phone: '1', roles: ['admin', 'worker'] };

test('what was typed is kept, and the rest follows what is stored', () => {
  const edits = { read, typed: { ...read, name: 'Wen Li' }, stored: { ...read, phone: '2' } };
  expect(mergeEdits(edits, [])).toEqual({
    merged: { ...read, name: 'Wen Li', phone: '2' },
    clashes: [],
  });
});

test('a tick that someone else cleared stays cleared beside one that was added', () => {
  const typed = { ...read, roles: ['admin', 'worker', 'leader'] };
  const stored = { ...read, roles: ['worker', 'safety_officer'] };
  expect(mergeEdits({ read, typed, stored }, ['roles'])).toEqual({
    merged: { ...read, roles: ['worker', 'safety_officer', 'leader'] },
    clashes: [],
  });
});

test('a field that both changed clashes only if they differ', () => {
  const typed = { ...read, name: 'Mine', phone: '2' };
  const stored = { ...read, name: 'Theirs', phone: '2' };
  expect(mergeEdits({ read, typed, stored }, [])).toEqual({ merged: typed, clashes: ['name'] });
});
