import { serverAddress } from '../server-address';

test.each([
  ['Safety.example.com', 'https://safety.example.com'],
  [' http://192.168.1.20：8080/ ', 'http://192.168.1.20:8080'],
  ['https://safety.example.com/join?code=AB12-CD34', 'https://safety.example.com'],
  ['ftp://safety.example.com', null],
  ['not an address', null],
  ['', null],
])('%j is read as %j', (typed, address) => {
  expect(serverAddress(typed)).toBe(address);
});
