import { z } from 'zod';

import { endpoint } from '../common/endpoint';
import { id, instant, network, nothing, requiredText } from '../common/fields';
import { LANGUAGES } from '../common/language';
import { Refusal } from '../common/refusal';
import { withMessage } from '../common/validation';
import { versioned, versionRead } from '../common/version';
import { FAULTS } from './delivery';
import { GROUP_EVENTS } from './group-posts';
import { checkBodyFormat, requestTemplate } from './request-template';

export const GROUP_PLACEHOLDERS = ['text', 'mobiles'] as const;

const template = requestTemplate(GROUP_PLACEHOLDERS);

const settings = template.extend({
  name: requiredText(50),
  /** Null for the whole organisation. */
  departmentId: id.nullable(),
  language: z.enum(LANGUAGES),
  events: z.array(z.enum(GROUP_EVENTS)).min(1).max(GROUP_EVENTS.length),
});

/** The address and headers are secret, and are never answered. */
const groupChat = settings.omit({ url: true, headers: true }).extend({
  id,
  host: z.string(),
  postedAt: instant.nullable(),
  waiting: z.number(),
  fault: z.object({ kind: z.enum(FAULTS), code: z.string().nullable() }).nullable(),
  ...versioned,
});
export type GroupChatView = z.output<typeof groupChat>;

const host = z
  .string()
  .toLowerCase()
  .refine(
    (value) => network.safeParse(value).success || z.hostname().safeParse(value).success,
    withMessage({
      zh: '请填写域名、IP 地址或网段',
      en: 'Give a host name, an IP address or a network',
    }),
  );
export const chatHosts = z.object({ hosts: z.array(host).max(100) });

export const hostNotGranted = (name: string): Refusal =>
  new Refusal(
    400,
    'host_not_granted',
    { zh: `系统运维人尚未允许访问 ${name}。`, en: `The operator has not granted ${name}.` },
    'url',
  );

export const addressInUse = (name: string): Refusal =>
  new Refusal(
    409,
    'address_in_use',
    { zh: `群“${name}”已在使用此地址。`, en: `The group “${name}” already has this address.` },
    'url',
  );

const access = 'organisation.manage';

export const groupChatApi = {
  list: endpoint({
    method: 'GET',
    path: '/group-chats',
    summary: "The organisation's group chats, and the hosts that they may be on",
    access,
    response: z.object({ items: z.array(groupChat), hosts: z.array(z.string()) }),
  }),
  create: endpoint({
    method: 'POST',
    path: '/group-chats',
    summary: "Post events to a group's webhook",
    access,
    body: settings.superRefine(checkBodyFormat),
    response: groupChat,
    creates: true,
  }),
  update: endpoint({
    method: 'PUT',
    path: '/group-chats/:id',
    summary: 'Change a group chat. An empty address keeps the stored one, and with it the headers',
    access,
    body: settings
      .extend({ ...versionRead, url: z.literal('').or(template.shape.url) })
      .superRefine(checkBodyFormat),
    response: groupChat,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/group-chats/:id',
    summary: 'Stop posting to a group',
    access,
    response: nothing,
  }),
  test: endpoint({
    method: 'POST',
    path: '/group-chats/:id/test',
    summary: 'Queue a test post. The list shows what became of it',
    access,
    response: nothing,
  }),
  hosts: endpoint({
    method: 'GET',
    path: '/organisations/:id/chat-hosts',
    summary: "The hosts that an organisation's group chats may be on",
    access: 'operator',
    response: chatHosts,
  }),
  setHosts: endpoint({
    method: 'PUT',
    path: '/organisations/:id/chat-hosts',
    summary: "Replace the hosts that an organisation's group chats may be on",
    access: 'operator',
    body: chatHosts,
    response: chatHosts,
  }),
};
