import { Refusal } from '../common/refusal';

export const notSignedIn = (): Refusal =>
  new Refusal(401, 'unauthenticated', { zh: '请重新登录。', en: 'Please sign in again.' });

export const refreshRefused = (): Refusal =>
  new Refusal(401, 'refresh_refused', {
    zh: '登录已失效，请重新登录。',
    en: 'Your sign-in has ended. Please sign in again.',
  });

export const wrongCredentials = (): Refusal =>
  new Refusal(401, 'wrong_credentials', {
    zh: '账号或密码不正确。',
    en: 'The phone, e-mail or password is wrong.',
  });

export const wrongPassword = (): Refusal =>
  new Refusal(
    403,
    'wrong_password',
    { zh: '当前密码不正确。', en: 'The current password is wrong.' },
    'currentPassword',
  );

export const guessablePassword = (): Refusal =>
  new Refusal(
    400,
    'guessable_password',
    {
      zh: '此密码太容易被猜到。请勿使用常见密码、简单重复或本人的手机号、邮箱。',
      en: 'This is too easy to guess. Avoid common passwords, repeats and your own phone or e-mail.',
    },
    'password',
  );

export const authenticatorNeeded = (): Refusal =>
  new Refusal(401, 'authenticator_needed', {
    zh: '请同时输入验证器应用中的 6 位动态码。',
    en: 'Also enter the 6-digit code from your authenticator app.',
  });

export const wrongAuthenticatorCode = (): Refusal =>
  new Refusal(
    403,
    'wrong_authenticator_code',
    {
      zh: '动态码不正确或已用过。请输入下一个，并检查手机时间是否准确。',
      en: "This code is wrong or already used. Enter the next one, and check the phone's clock.",
    },
    'code',
  );

export const tooManyGuesses = (minutes: number): Refusal =>
  new Refusal(429, 'too_many_attempts', {
    zh: `尝试次数过多，请 ${minutes} 分钟后再试。`,
    en: `Too many attempts. Try again in ${minutes} min.`,
  });

export const badInviteCode = (): Refusal =>
  new Refusal(
    400,
    'bad_invite_code',
    {
      zh: '邀请码不正确、已使用或已过期。请向管理员索取新的邀请码。',
      en: 'This code is wrong, used or expired. Ask your admin for a new one.',
    },
    'code',
  );

export const signInToJoin = (): Refusal =>
  new Refusal(409, 'sign_in_to_join', {
    zh: '您已有账号。请先用原密码登录，再使用此邀请码。如从未设置过密码，请联系系统运维人。',
    en: 'You already have an account. Sign in with its password, then use this code. If you never set one, ask the operator.',
  });

export const organisationNeeded = (): Refusal =>
  new Refusal(400, 'organisation_needed', {
    zh: '您属于多个单位，请用 X-Org-Id 指明其中之一。',
    en: 'You belong to several organisations. Name one in X-Org-Id.',
  });

export const notAMember = (): Refusal =>
  new Refusal(403, 'not_a_member', {
    zh: '您不是该单位的成员，或权限已被停用。',
    en: 'You are not a member of this organisation, or your access has ended.',
  });

export const badPhone = (): Refusal =>
  new Refusal(
    400,
    'bad_phone',
    {
      zh: '手机号不正确。内地手机号为 11 位。',
      en: 'This is not a phone number. A mainland mobile has 11 digits.',
    },
    'phone',
  );

export const badEmail = (): Refusal =>
  new Refusal(
    400,
    'bad_email',
    { zh: '邮箱地址不正确。', en: 'This is not an e-mail address.' },
    'email',
  );

export const contactNeeded = (): Refusal =>
  new Refusal(
    400,
    'contact_needed',
    { zh: '请填写手机号或邮箱。', en: 'Give a phone number or an e-mail address.' },
    'phone',
  );

export const loginTaken = (field: 'phone' | 'email'): Refusal =>
  new Refusal(
    409,
    'login_taken',
    {
      zh: '此手机号或邮箱已属于另一个账号。',
      en: 'This phone or e-mail belongs to another account.',
    },
    field,
  );

export const alreadyAMember = (name: string): Refusal =>
  new Refusal(
    409,
    'already_a_member',
    { zh: `${name} 已使用此手机号或邮箱。`, en: `${name} already has this phone or e-mail.` },
    'phone',
  );

export const onlyOperatorResets = (): Refusal =>
  new Refusal(403, 'only_operator_resets', {
    zh: '此账号还属于其他单位、已开启两步验证或是系统运维人，只能由系统运维人重置密码。',
    en: "This account also belongs to another organisation, uses two-step sign-in, or is the operator's. Only the operator can reset it.",
  });

export const inviteAfresh = (): Refusal =>
  new Refusal(
    409,
    'invite_afresh',
    {
      zh: '此邀请已与原手机号或邮箱绑定。请停用此人，再用正确的信息重新添加。',
      en: 'This invitation is tied to the earlier phone or e-mail. Deactivate it, and add the person again.',
    },
    'phone',
  );
