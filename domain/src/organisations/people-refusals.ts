import { Refusal } from '../common/refusal';

export const successorNeeded = (name: string): Refusal =>
  new Refusal(
    409,
    'successor_needed',
    { zh: `请选择接手 ${name} 工作的人。`, en: `Choose who takes over from ${name}.` },
    'successorId',
  );

export const nobodyCouldAccept = (number: string): Refusal =>
  new Refusal(409, 'nobody_could_accept', {
    zh: `这样将无人能验收 ${number}。请另选接手人，或先增设一名安全员或领导。`,
    en: `Nobody would be left who can accept ${number}. Choose another successor, or first make someone a safety officer or leader.`,
  });

export const lastAcceptor = (number: string): Refusal =>
  new Refusal(
    409,
    'nobody_could_accept',
    {
      zh: `这样将无人能验收 ${number}。请先增设一名安全员或领导。`,
      en: `Nobody would be left who can accept ${number}. First make someone else a safety officer or leader.`,
    },
    'roles',
  );

export const successorExtendedIt = (number: string): Refusal =>
  new Refusal(
    400,
    'own_deadline',
    {
      zh: `您把 ${number} 的期限定在了默认期限之后，不能再由自己接手。请另选接手人，或先由其他管理人员改派。`,
      en: `You set the deadline of ${number} past the default, so you cannot take it over yourself. Choose another successor, or have another manager reassign it first.`,
    },
    'successorId',
  );

export const onlyEnterprisesInvite = (): Refusal =>
  new Refusal(403, 'only_enterprises_invite', {
    zh: '只有企业可以邀请服务机构人员。',
    en: "Only an enterprise invites an agency's inspector.",
  });

export const notInAnAgency = (): Refusal =>
  new Refusal(
    400,
    'not_in_an_agency',
    {
      zh: '没有服务机构的在职人员使用此账号。对方须先加入其所在机构。',
      en: 'No current member of an agency signs in with this. They must join their agency first.',
    },
    'login',
  );

export const inSeveralAgencies = (): Refusal =>
  new Refusal(
    409,
    'in_several_agencies',
    {
      zh: '此人同时属于多家服务机构，无法确定其代表哪一家。',
      en: 'This person belongs to several agencies, so the record could not say which they act for.',
    },
    'login',
  );

export const agencyRolesOnly = (): Refusal =>
  new Refusal(
    400,
    'agency_roles_only',
    {
      zh: '服务机构人员只能担任安全员或出题人。',
      en: "An agency's inspector can only be a safety officer or question author.",
    },
    'roles',
  );

export const lastDayNeeded = (): Refusal =>
  new Refusal(
    400,
    'last_day_needed',
    {
      zh: '请为邀请选择今天或以后的截止日期。',
      en: 'Give the invitation a last day from today on.',
    },
    'lastDay',
  );

export const noSuchAccount = (): Refusal =>
  new Refusal(
    404,
    'no_such_account',
    { zh: '没有在职人员使用此账号。', en: 'No current member signs in with this.' },
    'login',
  );

export const ownResetCode = (): Refusal =>
  new Refusal(403, 'own_reset_code', {
    zh: '您本人的重置码只能在服务器上用 reset-password 命令生成。',
    en: 'Your own reset code comes only from the reset-password command on the server.',
  });

export const nobodyWaitsForACode = (): Refusal =>
  new Refusal(409, 'nobody_invited', {
    zh: '所选范围内没有尚未加入的人员。',
    en: 'Nobody here is still waiting to join.',
  });

export const tooManyCodes = (most: number): Refusal =>
  new Refusal(400, 'too_many_codes', {
    zh: `一次最多打印 ${most} 个邀请码，请按部门分批打印。`,
    en: `One file holds at most ${most} codes. Print a department at a time.`,
  });

export const stillTheOperator = (name: string): Refusal =>
  new Refusal(409, 'still_the_operator', {
    zh: `${name} 是系统运维人，须先在“设置 → 本服务器上的单位”中移交该身份。如其无法操作，请在服务器上运行 set-operator 命令。`,
    en: `${name} is this server's operator, and must first hand that over under Settings → All organisations. If they cannot, run the set-operator command on the server.`,
  });

export const unfitOperator = (): Refusal =>
  new Refusal(
    400,
    'unfit_operator',
    {
      zh: '请填写另一位已加入单位的在职人员。',
      en: 'Name someone else, who has joined an organisation and is still in it.',
    },
    'login',
  );

export const assigneeNeverJoined = (name: string): Refusal =>
  new Refusal(
    409,
    'invitation_expired',
    {
      zh: `${name}的邀请已过期，收不到提醒。请另选一人，或请管理员重新生成邀请码。`,
      en: `${name}'s invitation has expired, so they get no alerts. Choose someone else, or ask an admin for a new invite code.`,
    },
    'assigneeId',
  );
