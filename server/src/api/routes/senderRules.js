import { listOf } from '@turna/common/schemas/fields';
import { senderRule, senderRuleChange } from '@turna/common/schemas/mail';
import { listSenderRules, setSenderRule } from '../../services/mail/senderRules.js';

export const senderRuleRoutes = [
  {
    method: 'get',
    path: '/sender-rules',
    summary: 'The senders that I have blocked or given a fixed priority',
    gives: listOf(senderRule),
    handle: (context, { actor }) => listSenderRules(context, actor),
  },
  {
    method: 'put',
    path: '/sender-rules',
    summary: "Set one sender's rule, or take it away with null",
    body: senderRuleChange,
    refuses: { 409: 'There are too many rules' },
    handle: (context, { actor, body }) => setSenderRule(context, actor, body),
  },
];
