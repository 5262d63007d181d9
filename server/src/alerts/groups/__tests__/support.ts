export const chatBody = (url: string, more = {}) => ({
  name: 'Workshop group',
  departmentId: null,
  language: 'en',
  events: ['hazard_reported'],
  url,
  method: 'POST',
  headers: '',
  format: 'json',
  body: '{"content":"{{text}}","mention":"{{mobiles}}"}',
  successField: 'errcode',
  successValue: '0',
  ...more,
});
